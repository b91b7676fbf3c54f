import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../../src/components/Icon';
import { colors, space, typography } from '../../src/components/tokens';
import { useServices } from '../../src/data/services';
import { selectOwnDrafts, useAppSelector } from '../../src/data/store';
import { locateDevice } from '../../src/features/area/locate';
import type { TabParams } from '../../src/navigation/routes';
import { FeedPage } from '../pages/FeedPage';
import { MapPage } from '../pages/MapPage';
import { OwnProfilePage } from '../pages/OwnProfilePage';
import { PostPage } from '../pages/PostPage';
import { SearchPage } from '../pages/SearchPage';

const Tab = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 62;
const ICON_BY_TAB: Record<keyof TabParams, IconName> = {
  Feed: 'home',
  Search: 'search',
  Map: 'map',
  Post: 'add-circle',
  OwnProfile: 'person',
};

/** Asks when the tabs first show, so that neither onboarding nor a shared link meets a permission prompt. */
function useLocationPrompt(): void {
  const services = useServices();
  useFocusEffect(
    useCallback(() => {
      if (!services.store.getState().preferences.hasAskedForLocation)
        void locateDevice(services, { canPrompt: true });
    }, [services]),
  );
}

export function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const draftCount = useAppSelector((state) => selectOwnDrafts(state).length);
  useLocationPrompt();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors.activeTab,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + insets.bottom }],
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarIcon: ({ focused }) => (
          <View style={[styles.iconBox, focused && styles.litIconBox]}>
            <Icon name={ICON_BY_TAB[route.name]} size={21} color={focused ? 'activeTab' : 'muted'} />
          </View>
        ),
      })}
    >
      <Tab.Screen name="Feed" component={FeedPage} />
      <Tab.Screen name="Search" component={SearchPage} />
      <Tab.Screen name="Map" component={MapPage} />
      <Tab.Screen name="Post" component={PostPage} options={{ tabBarBadge: draftCount || undefined }} />
      <Tab.Screen name="OwnProfile" component={OwnProfilePage} />
    </Tab.Navigator>
  );
}

const { fontFamily, fontSize, lineHeight } = typography.small;

const styles = StyleSheet.create({
  bar: { paddingTop: 2, borderTopWidth: 1 },
  label: { fontFamily, fontSize, lineHeight, fontWeight: 'normal', marginTop: 2 },
  badge: {
    fontFamily,
    fontSize,
    fontWeight: 'normal',
    end: -space.md,
    color: colors.title,
    backgroundColor: colors.primary,
  },
  iconBox: {
    width: 42,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  litIconBox: { borderColor: colors.selected, backgroundColor: colors.activeTabFill },
});

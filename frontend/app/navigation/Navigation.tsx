import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { FeedbackProvider } from '../../src/components/Feedback';
import { HapticsEnabledContext } from '../../src/components/haptics';
import { colors } from '../../src/components/tokens';
import { useServices } from '../../src/data/services';
import { useAppSelector } from '../../src/data/store';
import { createLinkingOptions } from './linking';
import { StackNavigator } from './StackNavigator';

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.gold,
    background: colors.page,
    card: colors.page,
    border: colors.edgeFocused,
  },
};

/** The pages to start from after a session ends. Without them, the link that launched the app would open again. */
function getRestartState(hasExpired: boolean) {
  return { routes: hasExpired ? [{ name: 'Tabs' }, { name: 'SignIn' }] : [{ name: 'Tabs' }] };
}

export function Navigation() {
  const { apiUrl } = useServices();
  const linking = useMemo(() => createLinkingOptions(apiUrl), [apiUrl]);
  const generation = useAppSelector((state) => state.session.generation);
  const hasExpired = useAppSelector((state) => state.session.hasExpired);
  const isHapticsEnabled = useAppSelector((state) => state.preferences.isHapticsEnabled);
  return (
    <NavigationContainer
      key={generation}
      theme={THEME}
      linking={linking}
      initialState={generation > 0 ? getRestartState(hasExpired) : undefined}
      documentTitle={{ enabled: false }}
    >
      <HapticsEnabledContext value={isHapticsEnabled}>
        <FeedbackProvider>
          <StackNavigator />
        </FeedbackProvider>
      </HapticsEnabledContext>
    </NavigationContainer>
  );
}

import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../src/components/Button';
import { DishCollage } from '../../src/components/DishCollage';
import { Entrance } from '../../src/components/Entrance';
import { Logo } from '../../src/components/Logo';
import { Page, useBottomInset } from '../../src/components/Page';
import { Text } from '../../src/components/Text';
import { space } from '../../src/components/tokens';
import { useAppDispatch } from '../../src/data/store';
import { updatePreferences } from '../../src/data/store/preferences';
import { LanguageChoice } from '../../src/features/settings/LanguageChoice';
import { LegalLinks } from '../../src/features/sign-in/LegalLinks';
import { useMemberAction } from '../../src/features/sign-in/useMemberAction';
import { useAppNavigation } from '../../src/navigation/useAppNavigation';

export function OnboardingPage() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const runAsMember = useMemberAction();
  const paddingBottom = useBottomInset();

  function finishOnboarding() {
    dispatch(updatePreferences({ hasSeenOnboarding: true }));
    navigation.openTab('Feed');
  }

  return (
    <Page isFullBleed>
      <ScrollView bounces={false} contentContainerStyle={[styles.page, { paddingBottom }]}>
        <DishCollage style={styles.collage} />
        <Entrance style={styles.content}>
          <Logo isLarge />
          <Text variant="lead">{t('onboarding.tagline')}</Text>
          <Text color="secondary">{t('onboarding.pitch')}</Text>
          <LanguageChoice />
          <Button label={t('signIn.title')} onPress={() => runAsMember(finishOnboarding)} />
          <Button variant="secondary" label={t('onboarding.guest')} onPress={finishOnboarding} />
          <LegalLinks />
        </Entrance>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  collage: { flex: 1, minHeight: 160, marginBottom: -52 },
  content: { gap: space.md, paddingHorizontal: space.xl, paddingBottom: space.sm },
});

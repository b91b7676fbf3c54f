import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { DishCollage } from '../../components/DishCollage';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { radius } from '../../components/tokens';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function SignInPrompt(props: { icon: IconName; title: string; message: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <DishCollage style={styles.collage} />
      <EmptyState {...props}>
        <Button label={t('signIn.title')} onPress={() => navigation.openPage('SignIn')} />
      </EmptyState>
    </>
  );
}

const styles = StyleSheet.create({
  collage: { aspectRatio: 1.15, marginBottom: -96, overflow: 'hidden', borderRadius: radius.panel },
});

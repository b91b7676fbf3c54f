import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function SignInPrompt(props: { icon: IconName; title: string; message: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Panel isFeatured>
      <EmptyState {...props}>
        <Button label={t('signIn.title')} onPress={() => navigation.openPage('SignIn')} />
      </EmptyState>
    </Panel>
  );
}

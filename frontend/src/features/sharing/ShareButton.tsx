import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';

export function ShareButton(props: { onPress: () => void; isPlain?: boolean }) {
  const { t } = useTranslation();
  return <IconButton icon="share-social-outline" label={t('share.action')} {...props} />;
}

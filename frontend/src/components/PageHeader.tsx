import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { space } from './tokens';

interface PageHeaderProps {
  title?: ReactNode;
  /** Tab pages have no back button and a larger title. */
  isTab?: boolean;
  /** Replaces the back button with a close button. */
  onClose?: () => void;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function PageHeader({ title, isTab, onClose, children }: PageHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row style={styles.header}>
      {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
      {!isTab && !onClose && (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <Column style={[styles.title, !isTab && styles.stackTitle]}>
        {typeof title === 'string' ? (
          <Text role="heading" variant={isTab ? 'title' : 'heading'} numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 66,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    paddingBottom: 10,
    pointerEvents: 'box-none',
  },
  title: { flexGrow: 1, pointerEvents: 'box-none' },
  stackTitle: { flexShrink: 1, paddingLeft: space.xs },
});

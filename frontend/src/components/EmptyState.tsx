import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { colors, radius, space } from './tokens';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The next steps, usually buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <Column gap="md" style={styles.container}>
      <View style={styles.iconFrame}>
        <Icon name={icon} size={32} />
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondary" isCentered>
          {message}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: space.lg, paddingVertical: space.xl },
  iconFrame: {
    alignSelf: 'center',
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.panelTop,
  },
});

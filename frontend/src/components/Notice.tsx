import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import type { Action } from './SectionHeading';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { colors, radius, space } from './tokens';

export function Notice({ icon, message, action }: { icon: IconName; message: string; action?: Action }) {
  return (
    <Row style={styles.notice}>
      <Icon name={icon} size={18} />
      <Text variant="caption" color="body" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, borderRadius: radius.chip, backgroundColor: colors.tile },
  message: { flex: 1, paddingVertical: 10 },
});

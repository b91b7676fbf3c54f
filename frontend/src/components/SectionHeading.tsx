import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { colors, space } from './tokens';

export interface Action {
  icon?: IconName;
  label: string;
  onPress: () => void;
}

interface SectionHeadingProps {
  title: string;
  note?: string;
  action?: Action;
}

export function SectionHeading({ title, note, action }: SectionHeadingProps) {
  return (
    <Row style={styles.heading}>
      <Text role="heading" variant="overline">
        {title}
      </Text>
      <View style={styles.rule} />
      {note !== undefined && <Text variant="small">{note}</Text>}
      {action && <TextButton {...action} style={styles.action} />}
    </Row>
  );
}

export function Section({ children, ...headingProps }: SectionHeadingProps & { children: ReactNode }) {
  return (
    <Column gap="sm">
      <SectionHeading {...headingProps} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 28 },
  // Keeps the full touch target without making the heading taller.
  action: { marginVertical: -space.sm },
  rule: { flex: 1, minWidth: space.md, height: 1, backgroundColor: colors.edge },
});

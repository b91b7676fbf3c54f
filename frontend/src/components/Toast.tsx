import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Entrance } from './Entrance';
import { Icon } from './Icon';
import type { Action } from './SectionHeading';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { colors, radius, space } from './tokens';

const DURATION_MS = { notice: 3500, actionable: 7000 };
// Clears the tab bar and page footers.
const BOTTOM_OFFSET = 84;

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: Action;
}

export function Toast({ content, onDismiss }: { content: ToastContent; onDismiss: () => void }) {
  const { message, isError, action } = content;
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(
      onDismiss,
      content.action || content.isError ? DURATION_MS.actionable : DURATION_MS.notice,
    );
    return () => clearTimeout(timer);
  }, [content, onDismiss]);

  function runAction() {
    onDismiss();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      style={[styles.container, !action && styles.passThrough, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Entrance role="status" style={[styles.toast, isError && styles.error]}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={isError ? 'danger' : 'gold'} />
        <Text color="title" style={styles.message}>
          {message}
        </Text>
        {action && <TextButton label={action.label} onPress={runAction} />}
      </Entrance>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: space.gutter, right: space.gutter },
  passThrough: { pointerEvents: 'none' },
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.edgeFeatured,
    backgroundColor: colors.secondaryFill,
  },
  error: { borderColor: colors.dangerEdge },
  message: { flex: 1, paddingVertical: space.sm },
});

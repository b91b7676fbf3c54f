import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from './tokens';

// The footer's height plus room for a field's error.
const FOCUSED_FIELD_OFFSET = 120;

/** The bottom safe-area inset, which is zero on pages above the tab bar. */
export function useBottomInset(): number {
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return hasTabBar ? 0 : bottom;
}

interface PageProps {
  children: ReactNode;
  /** Stays at the bottom and rides above the keyboard. */
  footer?: ReactNode;
  /** Lets the content run under the status bar. */
  isFullBleed?: boolean;
}

export function Page({ children, footer, isFullBleed }: PageProps) {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.page, !isFullBleed && { paddingTop: top }]}>
      <LinearGradient colors={[colors.pageGlow, colors.page]} style={styles.glow} />
      <View style={styles.body}>{children}</View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: bottomInset + space.md }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** Scrolling page content that keeps the focused field above the keyboard and the footer. */
export function PageScroll({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}) {
  const paddingBottom = useBottomInset() + space.xl;
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.section, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Fixed content inside the page gutter. */
export function PageSection({ children }: { children: ReactNode }) {
  return <View style={[styles.section, styles.fixedSection]}>{children}</View>;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 260 },
  section: { paddingHorizontal: space.gutter, gap: space.md },
  fixedSection: { gap: space.xs, paddingBottom: space.sm, pointerEvents: 'box-none' },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    backgroundColor: colors.page,
  },
});

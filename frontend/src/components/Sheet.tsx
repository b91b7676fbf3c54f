import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Entrance } from './Entrance';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { colors, radius, space } from './tokens';

const DISMISS_DISTANCE = 80;

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  headerAction?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Fills the screen, so that a search field does not move as its results change. */
  isTall?: boolean;
}

/** The panel of a sheet, without a backdrop. Dragging its header down closes it. */
export function SheetPanel({
  title,
  subtitle,
  onClose,
  children,
  headerAction,
  footer,
  isTall,
  bottomInset = 0,
}: SheetProps & { bottomInset?: number }) {
  const { t } = useTranslation();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(space.sm)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      dragOffset.set(withSpring(0));
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
    });

  return (
    <Entrance style={[styles.frame, isTall && styles.tall]}>
      <Animated.View style={[styles.panel, isTall && styles.tall, { paddingBottom: bottomInset }, dragStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Row>
              <Column fill>
                <Text role="heading" variant="heading" numberOfLines={2}>
                  {title}
                </Text>
                {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
              </Column>
              {headerAction}
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.content}>{footer}</View>}
      </Animated.View>
    </Entrance>
  );
}

/** A modal bottom sheet, shown while it is mounted. */
export function Sheet(props: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <Backdrop onPress={props.onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + space.xl }]}
      >
        <SheetPanel {...props} bottomInset={insets.bottom} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

export function Backdrop({ onPress }: { onPress: () => void }) {
  return <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={styles.backdrop} />;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  frame: { flexShrink: 1 },
  tall: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.edge,
    backgroundColor: colors.panelTop,
  },
  header: { paddingHorizontal: space.gutter, paddingVertical: space.sm, gap: space.xs },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.edge,
  },
  content: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.md, gap: space.sm },
});

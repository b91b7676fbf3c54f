import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import { MAX_CONTENT_WIDTH, space, type SpaceName } from './tokens';

interface StackProps extends ViewProps {
  gap?: SpaceName;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: StackProps) {
  return <View style={[gap && { gap: space[gap] }, fill && styles.fill, style]} {...props} />;
}

export function Row({ gap = 'sm', wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

/** A horizontal scroller that runs to the screen edges from inside the page gutter. */
export function ScrollingRow(props: ScrollViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
      {...props}
    />
  );
}

/** The width of the app's column, which is narrower than a tablet's window. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
}

export const GRID_COLUMN_COUNT = 3;

/** The width of one cell in a page-wide grid. */
export function useGridCellWidth(): number {
  const totalGap = (GRID_COLUMN_COUNT - 1) * space.sm;
  return Math.floor((useContentWidth() - 2 * space.gutter - totalGap) / GRID_COLUMN_COUNT);
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  scrollerContent: { gap: space.sm, paddingHorizontal: space.gutter },
});

import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';
import { colors, radius, space } from './tokens';

const PANEL_GRADIENT = [colors.panelTop, colors.panel] as const;

interface PanelProps extends ViewProps {
  isFeatured?: boolean;
  /** `menu` holds menu rows; `row` is a list row led by a photo; `flush` clips edge-to-edge content. */
  layout?: 'padded' | 'menu' | 'row' | 'flush';
}

export function Panel({ isFeatured, layout = 'padded', style, ...props }: PanelProps) {
  return (
    <LinearGradient
      colors={PANEL_GRADIENT}
      style={[styles.panel, styles[layout], isFeatured && styles.featured, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.panel, borderWidth: 1, borderColor: colors.edge },
  featured: { borderColor: colors.edgeFeatured },
  padded: { padding: space.gutter, gap: space.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingRight: space.md,
  },
  menu: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
  flush: { overflow: 'hidden' },
});

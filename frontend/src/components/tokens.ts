import type { TextStyle } from 'react-native';

export const colors = {
  page: '#070405',
  pageGlow: '#260B06',
  panelTop: '#1B1312',
  panel: '#130E0F',
  tile: '#251A17',
  edge: '#5D3616',
  edgeFeatured: '#E9A83F',
  edgeFocused: '#C87937',
  selected: '#7E370E',
  title: '#FFF7E8',
  body: '#E5D9CC',
  secondary: '#CDBEAD',
  muted: '#A99482',
  figure: '#FFD06A',
  gold: '#F6C76A',
  activeTab: '#FFC45A',
  activeTabFill: '#3E1C0A',
  onGold: '#1B0F06',
  primary: '#C24608',
  primaryShade: '#A63A05',
  primaryEdge: '#FFB347',
  secondaryFill: '#30201B',
  dangerFill: '#7A2424',
  dangerEdge: '#E36A61',
  danger: '#FF9C93',
  flame: '#FF8A3D',
  heart: '#FF6B3D',
  neutralBadge: '#3D2C25',
  diet: '#9FE0B0',
  dietFill: '#16301F',
  silver: '#CFC6BC',
  bronze: '#C87937',
  podiumStep: '#94600F',
  userPosition: '#5AA9FF',
  scrim: 'rgba(7, 4, 5, 0.92)',
  backdrop: 'rgba(7, 4, 5, 0.72)',
  // Transparent page color; iOS interpolates the keyword through gray.
  clear: 'rgba(7, 4, 5, 0)',
} as const;
export type ColorName = keyof typeof colors;

export const avatarColors = ['#6E2F16', '#1F5138', '#5A2547', '#23466B', '#5F4710', '#48307A'] as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 14 } as const;
export type SpaceName = keyof typeof space;

export const radius = { photo: 12, chip: 12, button: 15, panel: 18, sheet: 24, round: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 480;
export const ENTRANCE_DURATION_MS = 220;

export const fonts = {
  display: 'BebasNeue_400Regular',
  regular: 'DMSans_400Regular',
  bold: 'DMSans_700Bold',
} as const;

// Display line heights leave room for accented capitals, which Android otherwise clips.
export const typography = {
  logo: { fontFamily: fonts.display, fontSize: 64, lineHeight: 74, color: colors.title },
  title: { fontFamily: fonts.display, fontSize: 36, lineHeight: 42, letterSpacing: 0.5, color: colors.title },
  heading: {
    fontFamily: fonts.display,
    fontSize: 28,
    lineHeight: 33,
    letterSpacing: 0.5,
    color: colors.title,
  },
  button: { fontFamily: fonts.display, fontSize: 22, lineHeight: 26, letterSpacing: 1, color: colors.title },
  tile: { fontFamily: fonts.display, fontSize: 18, lineHeight: 22, color: colors.title },
  lead: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, color: colors.title },
  name: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 23, color: colors.title },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21, color: colors.title },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19, color: colors.secondary },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21, color: colors.body },
  input: { fontFamily: fonts.regular, fontSize: 16, color: colors.title },
  inputFigure: { fontFamily: fonts.display, fontSize: 30, color: colors.figure },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, color: colors.muted },
  small: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, color: colors.secondary },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
    color: colors.gold,
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

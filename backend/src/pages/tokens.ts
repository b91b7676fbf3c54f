/** The app's colours. The stylesheet reads each one as `var(--name)`. */
export const COLORS = {
  page: '#070405',
  glow: '#260B06',
  panelTop: '#1B1312',
  panelBottom: '#130E0F',
  panelEdge: '#5D3616',
  featuredEdge: '#E9A83F',
  tile: '#251A17',
  title: '#FFF7E8',
  body: '#E5D9CC',
  secondary: '#CDBEAD',
  muted: '#A99482',
  figure: '#FFD06A',
  heading: '#F6C76A',
  primaryFill: '#C24608',
  primaryEdge: '#FFB347',
  secondaryFill: '#30201B',
  secondaryEdge: '#C87937',
  dangerFill: '#7A2424',
  dangerEdge: '#E36A61',
  errorText: '#FF9D94',
  neutralFill: '#3D2C25',
  flame: '#FF8A3D',
  avatarFill: '#6B2D14',
  winnerStep: '#966012',
  dietText: '#9FE0B0',
  dietFill: '#16301F',
} as const;

export const VERDICT_COLORS = {
  good: { fill: COLORS.neutralFill, text: COLORS.title, accent: COLORS.secondary },
  very_good: { fill: COLORS.primaryFill, text: COLORS.title, accent: COLORS.flame },
  perfect: { fill: COLORS.figure, text: COLORS.glow, accent: COLORS.figure },
} as const;

/** SVG path data on a 24 by 24 grid, filled with the even-odd rule. */
export const ICON_PATHS = {
  good: 'M2 11h4v10H2zM8 11l4-9c2 0 3 1.4 2.7 3.2L14 9h6c1.4 0 2.3 1.2 2 2.5l-1.7 7.7c-.2 1.1-1.1 1.8-2.2 1.8H8z',
  very_good:
    'M10.5 1.5C15 3 19.5 8.5 19.5 14.5a7.5 7.5 0 0 1-15 0c0-5 6.5-7.5 6-13zM12 13c-1 2-3 3-3 5a3 3 0 0 0 6 0c0-2-1.5-4-3-5z',
  perfect: 'M12 1.5l2.9 7.2 7.6.5-5.9 5 1.9 7.5-6.5-4.2-6.5 4.2 1.9-7.5-5.9-5 7.6-.5z',
  pin: 'M12 1.5a7.5 7.5 0 0 1 7.5 7.5c0 5-7.5 13.5-7.5 13.5S4.5 14 4.5 9A7.5 7.5 0 0 1 12 1.5zM12 6a3 3 0 0 0 0 6 3 3 0 0 0 0-6z',
  chevron: 'M9 4l8 8-8 8-1.6-1.6L13.8 12 7.4 5.6z',
} as const;
export type IconName = keyof typeof ICON_PATHS;

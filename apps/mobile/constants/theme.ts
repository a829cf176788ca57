const dark = {
  page: '#09090B',
  card: '#18181B',
  border: '#27272A',
  text: '#F4F4F5',
  secondary: '#A1A1AA',
  button: '#2563EB',
  link: '#60A5FA',
  gold: '#FFD27A',
  good: '#4ADE80',
  warning: '#FBBF24',
  danger: '#F87171',
  leave: '#C4B5FD',
  lunch: '#FDBA74',
};

export type Colors = typeof dark;

const light: Colors = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  text: '#0F172A',
  secondary: '#475569',
  button: '#133767',
  link: '#1D4ED8',
  gold: '#854D0E',
  good: '#166534',
  warning: '#92400E',
  danger: '#B91C1C',
  leave: '#6D28D9',
  lunch: '#9A3412',
};

export const palettes = { dark, light };
export type Scheme = keyof typeof palettes;

/** The colours that pass 4.5:1 as text, on a card and on their own tint. */
export type Tone = Exclude<keyof Colors, 'page' | 'card' | 'border' | 'button'>;

/** The same in both themes. */
export const brand = {
  navy: '#133767',
  signIn: '#1E3A8A',
  white: '#FFFFFF',
  caption: '#CBD5E1',
  gold: '#FFD27A',
  onGold: '#09090B',
  glass: 'rgba(255, 255, 255, 0.15)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  alert: '#DC2626',
};

export const gradients = {
  violet: ['#6D28D9', '#4C1D95'],
  green: ['#15803D', '#14532D'],
  amber: ['#B45309', '#78350F'],
  red: ['#B91C1C', '#7F1D1D'],
  cyan: ['#0E7490', '#164E63'],
  teal: ['#0F766E', '#134E4A'],
  blue: ['#1E40AF', '#172554'],
} as const;

/** A colour at 15%, the background of badges. */
export const tint = (color: string) => `${color}26`;

export const radius = { control: 8, card: 12, tile: 14, sheet: 20, round: 999 };
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const size = {
  target: 44,
  row: 60,
  aside: 400,
  drawer: 280,
  content: 920,
  sheet: 560,
  wideFrom: 1024,
};

export const typography = {
  title: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 26, fontWeight: '700' },
  cardTitle: { fontSize: 16, lineHeight: 23, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 21, fontWeight: '400' },
  strong: { fontSize: 14, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 12, lineHeight: 18, fontWeight: '600' },
} as const;

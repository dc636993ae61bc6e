import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F8FAFF',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  /** The selected part of a control that sits on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  text: '#202124',
  textSecondary: '#5F6368',
  border: '#E4E8EF',
  borderStrong: '#C5CDD9',
  primary: '#1A73E8',
  onPrimary: '#FFFFFF',
  link: '#1765CC',
  primaryTint: '#E8F0FE',
  success: '#137333',
  successTint: '#E6F4EA',
  warning: '#9A5400',
  warningTint: '#FEF3D7',
  danger: '#B91C1C',
  dangerTint: '#FDECEA',
  dangerFill: '#B91C1C',
  toast: '#1B2230',
  onToast: '#F8FAFC',
  toastAction: '#8AB4F8',
  skeleton: '#EBF0F6',
  scrim: 'rgba(15, 23, 42, 0.45)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#0B1220',
  surface: '#151E30',
  surfaceMuted: '#1E293B',
  surfaceRaised: '#35445C',
  text: '#F8FAFC',
  textSecondary: '#A6B3C6',
  border: '#263244',
  borderStrong: '#44536B',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  link: '#8AB4F8',
  primaryTint: '#17345C',
  success: '#68D391',
  successTint: '#123222',
  warning: '#F6C453',
  warningTint: '#3A2B10',
  danger: '#FCA5A5',
  dangerTint: '#3B171B',
  dangerFill: '#C62828',
  toast: '#2C3A52',
  onToast: '#F8FAFC',
  toastAction: '#A8C7FA',
  skeleton: '#26334A',
  scrim: 'rgba(2, 6, 23, 0.72)',
};

export const ACCOUNT_COLORS = ['violet', 'cyan', 'rose', 'green', 'amber', 'slate'] as const;
export type AccountColor = (typeof ACCOUNT_COLORS)[number];

/** Names a foreground colour and the tint that it is legible on. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral' | AccountColor;
export type ToneColors = { foreground: string; background: string };

const lightAccountTones: Record<AccountColor, ToneColors> = {
  violet: { foreground: '#6D28D9', background: '#EDE9FE' },
  cyan: { foreground: '#0E7490', background: '#E0F7FB' },
  rose: { foreground: '#BE185D', background: '#FCE7F3' },
  green: { foreground: '#4D7C0F', background: '#F1FCDA' },
  amber: { foreground: '#C2410C', background: '#FFF1E3' },
  slate: { foreground: '#475569', background: '#E2E8F0' },
};

const darkAccountTones: Record<AccountColor, ToneColors> = {
  violet: { foreground: '#C4B5FD', background: '#2E2358' },
  cyan: { foreground: '#67E8F9', background: '#10333D' },
  rose: { foreground: '#F9A8D4', background: '#471A33' },
  green: { foreground: '#BEF264', background: '#26350F' },
  amber: { foreground: '#FDBA74', background: '#43240F' },
  slate: { foreground: '#CBD5E1', background: '#2B3648' },
};

function buildTones(
  colors: Colors,
  accountTones: Record<AccountColor, ToneColors>,
): Record<Tone, ToneColors> {
  return {
    primary: { foreground: colors.link, background: colors.primaryTint },
    success: { foreground: colors.success, background: colors.successTint },
    warning: { foreground: colors.warning, background: colors.warningTint },
    danger: { foreground: colors.danger, background: colors.dangerTint },
    neutral: { foreground: colors.textSecondary, background: colors.surfaceMuted },
    ...accountTones,
  };
}

const lightIllustrationColors = {
  paper: '#FFFFFF',
  paperTint: '#BBD5FD',
  paperEdge: '#9DBFF7',
  white: '#FFFFFF',
  cream: '#FFF4DC',
  glass: '#D5E8FF',
  ink: '#1F2937',
  charcoal: '#374151',
  amber: '#FBBF52',
  amberShade: '#F2A63B',
  red: '#EF5350',
  redShade: '#CF3B3B',
  green: '#4CBB72',
  greenShade: '#2E9457',
  brown: '#B9794A',
  brownShade: '#96592F',
};

export type IllustrationColors = typeof lightIllustrationColors;

const darkIllustrationColors: IllustrationColors = {
  ...lightIllustrationColors,
  paper: '#E3ECFA',
  paperTint: '#A3C2F3',
  paperEdge: '#6C93D1',
  charcoal: '#7C8AA1',
};

export type Theme = {
  scheme: 'light' | 'dark';
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  illustration: IllustrationColors;
  /** Values for the `boxShadow` style. */
  shadows: Record<'control' | 'card' | 'floating' | 'glow', string>;
};

export const lightTheme: Theme = {
  scheme: 'light',
  colors: lightColors,
  tones: buildTones(lightColors, lightAccountTones),
  illustration: lightIllustrationColors,
  shadows: {
    control: '0 1px 3px rgba(15, 23, 42, 0.14)',
    card: '0 10px 24px rgba(15, 23, 42, 0.10)',
    floating: '0 4px 14px rgba(15, 23, 42, 0.20)',
    glow: '0 6px 14px rgba(26, 115, 232, 0.35)',
  },
};

export const darkTheme: Theme = {
  scheme: 'dark',
  colors: darkColors,
  tones: buildTones(darkColors, darkAccountTones),
  illustration: darkIllustrationColors,
  shadows: {
    control: '0 1px 3px rgba(0, 0, 0, 0.40)',
    card: '0 10px 24px rgba(0, 0, 0, 0.35)',
    floating: '0 4px 14px rgba(0, 0, 0, 0.50)',
    glow: '0 6px 14px rgba(37, 99, 235, 0.40)',
  },
};

/** Start and end colours, the same in both schemes. */
export const gradients = {
  primary: ['#4A94FF', '#1A5FDB'],
  success: ['#3DBB6C', '#178038'],
} as const;

export const logoColors = { front: '#1A73E8', middle: '#6EA8FE', back: '#B7D3FD', flap: '#FFFFFF' };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { card: 24, panel: 16, button: 14, icon: 11, pill: 999 } as const;

export const sizes = {
  screenMargin: 16,
  header: 56,
  touchTarget: 44,
  button: 50,
  avatar: 42,
  iconSquare: 40,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

/** Values for `maxFontSizeMultiplier`: how far each kind of text follows the phone's text size. */
export const fontScaleLimits = {
  body: 2,
  /** Buttons, banners and section labels. */
  control: 1.5,
  /** Titles, and text that shares a line or a card: chips, badges, timestamps, toasts. */
  compact: 1.4,
  /** Labels in a fixed width, such as the five tabs. */
  fixed: 1.2,
} as const;

/** Each weight is its own family, so styles set `fontFamily` and never `fontWeight`. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 52, lineHeight: 60, letterSpacing: -1.5 },
  headline: { fontFamily: fonts.bold, fontSize: 33, lineHeight: 39, letterSpacing: -0.8 },
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  lead: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 29, letterSpacing: -0.2 },
  navigation: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  summary: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 25 },
  heading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  subject: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

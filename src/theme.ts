export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radii = { field: 8, button: 10, card: 12, dialog: 20, round: 999 };
export const MIN_TARGET_SIZE = 44;

/** Android selects a bundled font by family name alone, so each weight is a family. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

export const textVariants = {
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
  small: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  body: { fontSize: 15, lineHeight: 21, fontFamily: fontFamilies.regular },
  label: { fontSize: 15, lineHeight: 21, fontFamily: fontFamilies.bold },
  heading: { fontSize: 17, lineHeight: 23, fontFamily: fontFamilies.bold },
  title: { fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.bold },
  display: { fontSize: 30, lineHeight: 38, fontFamily: fontFamilies.extrabold },
};

const lightColors = {
  page: '#F9FAFB',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  fieldBorder: '#9CA3AF',
  key: '#F3F4F6',
  text: '#111827',
  secondaryText: '#4B5563',
  accent: '#1D4ED8',
  accentFill: '#1D4ED8',
  tint: '#EFF6FF',
  tintBorder: '#BFDBFE',
  openCellBorder: '#7CA7F0',
  onFill: '#FFFFFF',
  onFillSecondary: '#DBEAFE',
  slate: '#1E293B',
  chalk: '#F8FAFC',
  slateLine: '#F8717180',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  dangerBorder: '#FECACA',
  success: '#047857',
  successTint: '#ECFDF5',
  successBorder: '#A7F3D0',
  warning: '#92400E',
  warningTint: '#FFFBEB',
  warningBorder: '#FDE68A',
  leader: '#D97706',
  trophy: '#FCD34D',
  dangerFill: '#B91C1C',
  successFill: '#047857',
  backdrop: '#02061799',
};

export type ColorRole = keyof typeof lightColors;

const darkColors: Record<ColorRole, string> = {
  ...lightColors,
  page: '#0B1120',
  surface: '#151E30',
  border: '#2A364D',
  fieldBorder: '#64748B',
  key: '#243047',
  text: '#F1F5F9',
  secondaryText: '#B0BCCE',
  accent: '#93C5FD',
  accentFill: '#2563EB',
  tint: '#172A4F',
  tintBorder: '#2F4C86',
  openCellBorder: '#4A6FB5',
  onFillSecondary: '#EFF6FF',
  slate: '#060A14',
  danger: '#FCA5A5',
  dangerTint: '#3A1A20',
  dangerBorder: '#7F2D33',
  success: '#6EE7B7',
  successTint: '#0F3029',
  successBorder: '#1C5F4B',
  leader: '#FBBF24',
  warning: '#FCD34D',
  warningTint: '#2E2816',
  warningBorder: '#6B5518',
  backdrop: '#000000B3',
};

export interface ParticipantColors {
  /** Background under `onFill` text. */
  fill: string;
  /** Text and lines on `surface`, `tint` or this participant's `tint`. */
  text: string;
  tint: string;
}

const PARTICIPANT_PALETTE = [
  { fill: '#1D4ED8', lightTint: '#EBF0FC', darkText: '#93C5FD', darkTint: '#182A52' },
  { fill: '#C81E2B', lightTint: '#FCEEEF', darkText: '#FCA5A5', darkTint: '#3D1F2E' },
  { fill: '#047857', lightTint: '#EBF6F2', darkText: '#6EE7B7', darkTint: '#123438' },
  { fill: '#B45309', lightTint: '#FDF5EC', darkText: '#FDBA74', darkTint: '#392B27' },
  { fill: '#7E22CE', lightTint: '#F5EDFB', darkText: '#D8B4FE', darkTint: '#2E2052' },
  { fill: '#0E7490', lightTint: '#ECF6F9', darkText: '#67E8F9', darkTint: '#133246' },
  { fill: '#BE185D', lightTint: '#FBEDF3', darkText: '#F9A8D4', darkTint: '#3B1D3A' },
  { fill: '#57534E', lightTint: '#F2F1F0', darkText: '#D6D3D1', darkTint: '#2B2F3A' },
];

/** Colours of the suit drawings, the same in both themes. */
export const suitColors = { yellow: '#F59E0B', brown: '#D97706', green: '#15803D', red: '#DC2626' };

type Gradient = readonly [string, string, string];

export interface Theme {
  isDark: boolean;
  colors: Record<ColorRole, string>;
  headerGradient: Gradient;
  buttonGradient: Gradient;
  participants: ParticipantColors[];
}

const BRAND_GRADIENT: Gradient = ['#020617', '#0B1F4D', '#1D4ED8'];

export const themes: Record<'light' | 'dark', Theme> = {
  light: {
    isDark: false,
    colors: lightColors,
    headerGradient: BRAND_GRADIENT,
    buttonGradient: BRAND_GRADIENT,
    participants: PARTICIPANT_PALETTE.map(({ fill, lightTint }) => ({
      fill,
      text: fill,
      tint: lightTint,
    })),
  },
  dark: {
    isDark: true,
    colors: darkColors,
    headerGradient: BRAND_GRADIENT,
    // The brand gradient starts darker than the dark page, which would hide a button's edge.
    buttonGradient: ['#1E3A8A', '#1D4ED8', '#2563EB'],
    participants: PARTICIPANT_PALETTE.map(({ fill, darkText, darkTint }) => ({
      fill,
      text: darkText,
      tint: darkTint,
    })),
  },
};

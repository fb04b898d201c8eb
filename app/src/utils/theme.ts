import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { palette } from '@partiu/contract';

export const fonts = { Inter_300Light, Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold };

const face = (
  fontFamily: keyof typeof fonts,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) => ({ fontFamily, fontSize, lineHeight, letterSpacing });

const type = {
  display: face('Inter_800ExtraBold', 32, 38, -0.9),
  displayLight: face('Inter_300Light', 32, 38, -0.9),
  largeTitle: face('Inter_800ExtraBold', 28, 34, -0.7),
  title: face('Inter_800ExtraBold', 24, 30, -0.5),
  heading: face('Inter_800ExtraBold', 20, 26, -0.4),
  subheading: face('Inter_600SemiBold', 17, 23, -0.3),
  lead: face('Inter_400Regular', 17, 25, -0.2),
  body: face('Inter_400Regular', 15, 22, -0.1),
  bodyStrong: face('Inter_600SemiBold', 15, 22, -0.1),
  caption: face('Inter_400Regular', 13, 18),
  captionStrong: face('Inter_600SemiBold', 13, 18),
  micro: face('Inter_600SemiBold', 11, 14),
  overline: { ...face('Inter_600SemiBold', 11, 16, 1.1), textTransform: 'uppercase' },
  code: face('Inter_800ExtraBold', 32, 40, 6),
} as const;

export const space = { none: 0, xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 };
export const radius = { sm: 12, md: 16, lg: 20, xl: 28, full: 999 };
export const motion = { fast: 200, normal: 300, slow: 500 };
export const layout = {
  gutter: 20,
  target: 44,
  topBar: 56,
  tabBar: 72,
  /** Below this height, headings and spare room give way so that the main thing stays in sight. */
  tallScreen: 700,
};

/** Colours that sit on gradients and photos, so they are the same in both themes. */
const fixed = {
  points: '#FF8A3D',
  star: '#F7C948',
  success: '#10B981',
  warning: '#F59E0B',
  danger: '#EF4444',
  unread: '#DC2626',
  onFill: '#FFFFFF',
  onFillSoft: 'rgba(255, 255, 255, 0.24)',
  scrim: 'rgba(15, 23, 42, 0.6)',
  qrInk: '#0F172A',
  qrPaper: '#FFFFFF',
};

type Stops = readonly [string, string];
const stops = (from: string, to: string): Stops => [from, to];

/** Each of these keeps white text at AA contrast; `brand` is for icons and art only. */
const fills = {
  primary: stops('#2563EB', '#1D4ED8'),
  hero: stops('#2563EB', '#4338CA'),
  points: stops('#C2410C', '#9A3412'),
  success: stops('#047857', '#065F46'),
  danger: stops('#DC2626', '#B91C1C'),
};

const gradients = {
  ...fills,
  brand: stops(...palette.gradient),
  glow: stops('#FFB067', fixed.points),
};

const buttons = {
  primary: { face: fills.primary, edge: '#1E3A8A', text: fixed.onFill },
  danger: { face: fills.danger, edge: '#7F1D1D', text: fixed.onFill },
  points: { face: gradients.glow, edge: '#C2410C', text: '#431407' },
};

const art = {
  sky: stops('#1E3A8A', '#6D8DF7'),
  skyline: '#27409B',
  street: '#172554',
  wall: '#FFF7ED',
  lamp: '#FDE68A',
};

const tone = (text: string, background: string, solid: string) => ({ text, background, solid });
const base: Record<'light' | 'dark', Record<keyof typeof palette.light, string>> = palette;
const shared = { type, space, radius, motion, layout, art };

const light = {
  ...shared,
  dark: false,
  colors: {
    ...fixed,
    ...base.light,
    raised: '#FFFFFF',
    sunken: '#E9EEF6',
    thumb: '#FFFFFF',
    quiet: '#5B6B82',
    outline: '#E9EEF5',
    edge: '#CBD5E1',
    brandTint: '#DBEAFE',
    onLink: '#FFFFFF',
    frost: 'rgba(255, 255, 255, 0.99)',
    frostOverBlur: 'rgba(255, 255, 255, 0.72)',
    blobBlue: '#93C5FD',
    blobViolet: '#C4B5FD',
  },
  tones: {
    neutral: tone('#475569', '#E6EBF3', '#64748B'),
    brand: tone('#1E40AF', '#DBEAFE', base.light.brand),
    success: tone('#065F46', '#D1FAE5', fixed.success),
    warning: tone('#92400E', '#FEF3C7', fixed.warning),
    danger: tone('#991B1B', '#FEE2E2', fixed.danger),
    points: tone('#9A3412', '#FFEDD5', fixed.points),
  },
  gradients: {
    ...gradients,
    wash: stops('#E8F1FF', base.light.background),
    fadeOut: stops('rgba(246, 248, 252, 0)', base.light.background),
    placeholder: stops('#DBEAFE', '#E4DEFD'),
    statusVeil: stops('rgba(255, 255, 255, 0.8)', 'rgba(255, 255, 255, 0)'),
  },
  buttons: {
    ...buttons,
    secondary: { face: stops('#FFFFFF', '#F8FAFC'), edge: '#CBD5E1', text: base.light.text },
  },
  shadows: {
    card: '0 1px 2px rgba(15, 23, 42, 0.04), 0 6px 16px rgba(15, 23, 42, 0.05)',
    floating: '0 2px 6px rgba(15, 23, 42, 0.06), 0 12px 32px rgba(15, 23, 42, 0.14)',
    brand: '0 4px 12px rgba(37, 99, 235, 0.3)',
    focus: '0 0 0 3px rgba(59, 130, 246, 0.2)',
  },
};

export type Theme = typeof light;
export type Tone = keyof Theme['tones'];
export type Space = keyof typeof space;

const dark: Theme = {
  ...shared,
  dark: true,
  colors: {
    ...fixed,
    ...base.dark,
    raised: '#252542',
    sunken: '#252542',
    thumb: '#3D3D66',
    quiet: '#94A3B8',
    outline: '#2A3147',
    edge: '#475569',
    brandTint: '#1B2B52',
    onLink: '#0F172A',
    scrim: 'rgba(2, 6, 23, 0.72)',
    frost: 'rgba(26, 26, 46, 0.99)',
    frostOverBlur: 'rgba(26, 26, 46, 0.72)',
    blobBlue: '#1E3A8A',
    blobViolet: '#4C1D95',
  },
  tones: {
    neutral: tone('#CBD5E1', '#2A3147', '#94A3B8'),
    brand: tone('#BFDBFE', '#1B2B52', base.dark.brand),
    success: tone('#6EE7B7', '#0D3530', fixed.success),
    warning: tone('#FCD34D', '#3A2C14', fixed.warning),
    danger: tone('#FCA5A5', '#431C26', fixed.danger),
    points: tone('#FDBA74', '#40261A', fixed.points),
  },
  gradients: {
    ...gradients,
    wash: stops('#151D3B', base.dark.background),
    fadeOut: stops('rgba(15, 15, 26, 0)', base.dark.background),
    placeholder: stops('#1B2B52', '#2E2359'),
    statusVeil: stops('rgba(15, 15, 26, 0.8)', 'rgba(15, 15, 26, 0)'),
  },
  buttons: {
    ...buttons,
    secondary: { face: stops('#2B2B4C', '#252542'), edge: '#3B4560', text: base.dark.text },
  },
  shadows: {
    card: '0 6px 16px rgba(0, 0, 0, 0.24)',
    floating: '0 12px 32px rgba(0, 0, 0, 0.5)',
    brand: '0 4px 12px rgba(37, 99, 235, 0.36)',
    focus: '0 0 0 3px rgba(96, 165, 250, 0.28)',
  },
};

export const themes = { light, dark };

const SERIES = [
  '#238EEB',
  '#8F60DB',
  '#00997F',
  '#D96A00',
  '#D848CE',
  '#5C9400',
] as const;

export const LIGHT_COLORS = {
  canvas: '#F7F6FB',
  surface: '#FFFFFF',
  well: '#F1F0F9',
  track: '#E8E7F2',
  thumb: '#FFFFFF',
  ink: '#1D1A49',
  muted: '#636189',
  accent: '#238EEB',
  accentText: '#1468B8',
  onAccentText: '#FFFFFF',
  accentTint: '#E4F0FC',
  done: '#437000',
  doneTint: '#ECF1E6',
  caution: '#A04E00',
  cautionTint: '#FBEFE3',
  danger: '#C81A1A',
  dangerTint: '#FAE8E8',
  onGradient: '#FFFFFF',
  heroCard: 'rgba(18, 16, 43, 0.3)',
  backdrop: 'rgba(18, 16, 43, 0.5)',
  buttonGradient: ['#8050D0', '#1F72C4', '#8050D0'],
  heroGradient: ['#7B4BD6', '#1F6FCB', '#8A5CD8'],
  series: SERIES,
  seriesTints: [
    '#DEEEFC',
    '#EEE7FA',
    '#D9F0EC',
    '#F9E9D9',
    '#F9E4F8',
    '#E7EFD9',
  ],
  /** Backgrounds for moods 1 to 5. None is red: a low mood is not an error. */
  moodTints: ['#D5CCF3', '#D3DFF8', '#E6E5EE', '#C4EEDF', '#FBE7B5'],
};

export type ThemeColors = typeof LIGHT_COLORS;

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  canvas: '#12102B',
  surface: '#1E1B3F',
  well: '#2A2752',
  track: '#2A2752',
  thumb: '#45417A',
  ink: '#F1F0F9',
  muted: '#A9A7C8',
  accent: '#4DACFF',
  accentText: '#6DB8FF',
  onAccentText: '#12102B',
  accentTint: '#24305A',
  done: '#9BD64A',
  doneTint: '#2B3340',
  caution: '#FFB066',
  cautionTint: '#3A2D43',
  danger: '#FF8A8A',
  dangerTint: '#3A2747',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  heroGradient: ['#55349A', '#174F96', '#60409C'],
  seriesTints: [
    '#1F3869',
    '#3A2C66',
    '#173B4F',
    '#4D2F2F',
    '#4D2663',
    '#2E392F',
  ],
  moodTints: ['#473683', '#2B4478', '#3D3B5E', '#1C5450', '#5E4B22'],
};

/** The colors that text and icons may use. */
export type ForegroundColor =
  | 'ink'
  | 'muted'
  | 'accent'
  | 'accentText'
  | 'onAccentText'
  | 'onGradient'
  | 'canvas'
  | 'done'
  | 'caution'
  | 'danger';

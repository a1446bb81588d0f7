export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export const radius = { control: 10, card: 14, pill: 22 };
export const TOUCH_TARGET = 44;
export const TWO_PANE_WIDTH = 700;
export const MAX_FONT_SCALE = 2;
export const TITLE_FONT = 'STIXTwoText_600SemiBold';

export const typography = {
  title: { fontFamily: TITLE_FONT, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: TITLE_FONT, fontSize: 20, lineHeight: 28 },
  body: { fontSize: 16, lineHeight: 25 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 19 },
};

export const mathSize = { result: 23, line: 21, small: 17, label: 14 };

/** One for each of `colors.curves`, so that curves differ without colour too. */
export const CURVE_DASHES = [undefined, [9, 5], [2, 5], [12, 4, 2, 4], [5, 4], [16, 6]];

export const light = {
  background: '#F2F4F8',
  surface: '#FFFFFF',
  sunken: '#E9EDF4',
  border: '#DCE1EA',
  outline: '#7B8598',
  ink: '#10151E',
  text: '#2C3442',
  muted: '#566072',
  accent: '#1D4ED0',
  onAccent: '#FFFFFF',
  accentSoft: '#E8EFFF',
  danger: '#B3261E',
  dangerSoft: '#FDE9E7',
  success: '#17693C',
  star: '#A86400',
  grid: '#E6EAF1',
  axis: '#6A7486',
  curves: ['#1D4ED0', '#BF4B00', '#007A5A', '#A8397F', '#7A6200', '#3D4654'],
  tints: {
    equations: '#E4ECFF',
    geometry: '#DFF3E8',
    trigonometry: '#FFEBD9',
    statistics: '#F1E6FB',
    calculus: '#FDE5EA',
    graph: '#DCF2F6',
    matrix: '#F6F0CF',
    formulas: '#E7EAF0',
  },
};

export const dark = {
  background: '#0F1319',
  surface: '#1A202A',
  sunken: '#262E3B',
  border: '#2E3746',
  outline: '#778298',
  ink: '#F3F5F9',
  text: '#D5DAE4',
  muted: '#A0A9BA',
  accent: '#93B4FF',
  onAccent: '#0B1530',
  accentSoft: '#1F2C4A',
  danger: '#FFA79E',
  dangerSoft: '#47211F',
  success: '#7FD6A2',
  star: '#F2C14E',
  grid: '#28303D',
  axis: '#8D97AA',
  curves: ['#93B4FF', '#FFA25E', '#52D1A8', '#F095CD', '#E6D15C', '#C9CFDB'],
  tints: {
    equations: '#1F2C4A',
    geometry: '#18352A',
    trigonometry: '#3D2B1A',
    statistics: '#31254A',
    calculus: '#41222E',
    graph: '#16343C',
    matrix: '#37331A',
    formulas: '#2A313D',
  },
};

export { brandColors } from './colors';
export { opacity, radius, sizes, spacing } from './metrics';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { fontAssets, MAX_BAR_FONT_SCALE, typography } from './typography';

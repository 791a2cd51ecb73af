export { brandColors } from './colors';
export { opacity, radius, sizes, spacing } from './metrics';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { fontAssets, typography } from './typography';

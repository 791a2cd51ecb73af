export { brandColors } from './colors';
export { radius, sizes, spacing } from './metrics';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { fontAssets, typography } from './typography';

import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.4;

/** True when text needs the full width of a row to keep its words whole. */
export const useIsLargeText = () => useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;

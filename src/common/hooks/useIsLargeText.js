import { useFontScale } from './useFontScale';

const MAX_REGULAR_FONT_SCALE = 1.4;

/** True when text needs the full width of a row to keep its words whole. */
export const useIsLargeText = () => useFontScale() > MAX_REGULAR_FONT_SCALE;

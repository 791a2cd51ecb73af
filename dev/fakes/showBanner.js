import { Appearance } from 'react-native';

import { radius, spacing, typography } from '../../src/theme';
import { getColors } from '../../src/theme/colors';

const BANNER_ID = 'system-banner';
const DISPLAY_DURATION_MS = 4_000;

const createLine = (text, { fontFamily, fontSize, lineHeight }) => {
  const line = document.createElement('div');
  line.textContent = text;
  line.style.font = `${fontSize}px/${lineHeight}px ${fontFamily}`;
  return line;
};

/** Draws outside the app's React tree, as a phone's own banner does. */
export const showBanner = ({ title, body = '', onPress }) => {
  const colors = getColors(Appearance.getColorScheme(), null);
  const banner = document.createElement('button');
  banner.id = BANNER_ID;
  banner.ariaLabel = `Notification: ${title} ${body}`;
  banner.append(createLine(title, typography.bodyStrong), createLine(body, typography.secondary));
  Object.assign(banner.style, {
    position: 'fixed',
    top: `${spacing.sm}px`,
    left: `${spacing.sm}px`,
    width: `calc(100% - ${2 * spacing.sm}px)`,
    padding: `${spacing.md}px ${spacing.lg}px`,
    border: `1px solid ${colors.divider}`,
    borderRadius: `${radius.card}px`,
    boxShadow: `0 8px 24px 8px ${colors.shadow}`,
    background: colors.surface,
    color: colors.text,
    textAlign: 'left',
    cursor: 'pointer',
  });
  banner.addEventListener('click', () => {
    banner.remove();
    onPress?.();
  });

  document.getElementById(BANNER_ID)?.remove();
  document.body.append(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
};

import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BrandMark from '../../../common/components/BrandMark';
import Text from '../../../common/components/Text';
import { brandColors, radius, spacing } from '../../../theme';

const COMPACT_WINDOW_HEIGHT = 700;

/** Its bottom edge extends under the rounded corners of the view that follows it. */
const WelcomeHero = () => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height < COMPACT_WINDOW_HEIGHT * fontScale;

  return (
    <LinearGradient
      colors={brandColors.gradient}
      style={[styles.hero, { paddingTop: insets.top + spacing.xxl }]}
    >
      <BrandMark size={isCompact ? 112 : 184} />
      <Text role="heading" variant="display" style={styles.name}>
        {t('auth.welcome.appName')}
      </Text>
      <Text align="center" maxFontSizeMultiplier={1.5} style={styles.tagline}>
        {t('auth.welcome.tagline')}
      </Text>
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: -radius.sheet,
    paddingHorizontal: spacing.xxl,
    paddingBottom: radius.sheet + spacing.xxl,
  },
  name: { marginTop: spacing.xs, color: brandColors.onGradient },
  tagline: { maxWidth: 320, fontSize: 18, lineHeight: 26, color: brandColors.onGradient },
});

export default WelcomeHero;

import Ionicons from '@expo/vector-icons/Ionicons';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Touchable from '../common/components/Touchable';
import { useWindowTopInset } from '../common/hooks/useWindowTopInset';
import { radius, sizes, spacing } from '../theme';
import { getColors } from '../theme/colors';

/** The viewer is dark in both colour schemes. */
export const viewerColors = getColors('dark', null);

const ImageViewerHeader = ({ onClose }) => {
  const { t } = useTranslation();
  const topInset = useWindowTopInset();

  return (
    <Touchable
      aria-label={t('device.closeImage')}
      onPress={onClose}
      style={[styles.closeButton, { marginTop: topInset + spacing.sm }]}
    >
      <Ionicons aria-hidden name="close" size={24} color={viewerColors.text} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  closeButton: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: viewerColors.divider,
  },
});

export default ImageViewerHeader;

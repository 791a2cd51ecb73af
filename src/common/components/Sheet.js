import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import IconButton from './IconButton';
import SheetModal from './SheetModal';
import Text from './Text';

/**
 * A modal bottom sheet as tall as its content. `onClose` must set `isOpen` to false. The content
 * renders under `SheetProvider`, outside the screen's navigation and Formik contexts.
 */
const Sheet = ({ isOpen, onClose, title, children, footer }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  if (!isOpen) return null;

  return (
    <SheetModal onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color="textMuted"
              label={t('common.actions.close')}
              onPress={onClose}
            />
          </View>
          {children}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginRight: -spacing.md,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, marginTop: spacing.xs },
});

export default Sheet;

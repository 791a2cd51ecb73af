import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../common/components/Button';
import ButtonRow from '../common/components/ButtonRow';
import Text from '../common/components/Text';
import { radius, spacing, useTheme } from '../theme';

/** A native modal, because a bottom sheet's drag gesture would compete with a picker's wheels. */
const PickerModal = ({ title, onConfirm, onCancel, children }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onCancel}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onCancel}
        style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.backdrop }]}
      />
      <View
        onAccessibilityEscape={onCancel}
        style={[
          styles.panel,
          { backgroundColor: colors.surface, paddingBottom: Math.max(insets.bottom, spacing.lg) },
        ]}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
        <ButtonRow
          leading={<Button variant="secondary" label={t('device.cancel')} onPress={onCancel} />}
        >
          <Button label={t('device.done')} onPress={onConfirm} />
        </ButtonRow>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { opacity: 0.5 },
  panel: {
    maxHeight: '90%',
    marginTop: 'auto',
    gap: spacing.lg,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});

export default PickerModal;

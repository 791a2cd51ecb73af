import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Text from '../common/components/Text';
import { radius, sizes, spacing, useTheme } from '../theme';
import { getColors } from '../theme/colors';

const HeaderButton = ({ label, variant, onPress }) => (
  <Pressable
    role="button"
    onPress={onPress}
    style={({ pressed }) => [styles.headerButton, pressed && styles.pressed]}
  >
    <Text variant={variant} color="accent">
      {label}
    </Text>
  </Pressable>
);

/** A native modal, so that it also opens above a bottom sheet. */
const PickerModal = ({ title, onConfirm, onCancel, children }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onCancel}>
      <View style={styles.backdrop} />
      <View
        style={[
          styles.panel,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View style={styles.header}>
          <HeaderButton label={t('device.cancel')} variant="body" onPress={onCancel} />
          <Text role="heading" variant="bodyStrong" align="center" style={styles.title}>
            {title}
          </Text>
          {onConfirm && (
            <HeaderButton label={t('device.done')} variant="bodyStrong" onPress={onConfirm} />
          )}
        </View>
        <ScrollView>{children}</ScrollView>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    opacity: 0.6,
    backgroundColor: getColors('dark', null).background,
  },
  panel: {
    maxHeight: '90%',
    marginTop: 'auto',
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  headerButton: { justifyContent: 'center', minHeight: sizes.touchTarget },
  pressed: { opacity: 0.7 },
});

export default PickerModal;

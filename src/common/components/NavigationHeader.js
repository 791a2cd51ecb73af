import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import IconButton from './IconButton';
import Text from './Text';

/** `onBack` defaults to the navigator's `goBack`, and null hides the back button. */
const NavigationHeader = ({ title, onBack, trailing }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack !== null && (
          <IconButton
            icon="chevron-back"
            label={t('common.actions.back')}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
      </View>
      {title ? (
        <Text
          role="heading"
          variant="bodyStrong"
          align="center"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
  },
  side: { flex: 1, flexDirection: 'row', minWidth: sizes.touchTarget },
  title: { flexShrink: 1 },
  trailing: { justifyContent: 'flex-end' },
});

export default NavigationHeader;

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../common/components/Button';
import Text from '../../../common/components/Text';
import { sizes, spacing } from '../../../theme';

const QuestionsHeading = ({ canAsk, onAsk }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Text role="heading" variant="heading">
        {t('questions.title')}
      </Text>
      {canAsk && <Button variant="text" label={t('questions.ask.title')} onPress={onAsk} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
  },
});

export default QuestionsHeading;

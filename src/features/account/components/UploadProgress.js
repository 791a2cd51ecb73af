import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../common/components/Card';
import IconButton from '../../../common/components/IconButton';
import ListRow from '../../../common/components/ListRow';
import { radius, useTheme } from '../../../theme';

const UploadProgress = ({ fileName, progress, onCancel }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);

  return (
    <Card>
      <ListRow
        icon="cloud-upload"
        title={fileName}
        subtitle={t('account.upload.progress', { percent })}
        accessory={
          <IconButton
            icon="close"
            color="textMuted"
            label={t('account.upload.cancel')}
            onPress={onCancel}
          />
        }
        style={styles.row}
      />
      <View
        accessible
        role="progressbar"
        aria-label={t('account.upload.progressLabel', { name: fileName })}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: colors.divider }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
  bar: { height: 6, borderRadius: radius.full },
});

export default UploadProgress;

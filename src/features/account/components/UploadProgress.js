import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../common/components/Card';
import IconButton from '../../../common/components/IconButton';
import ListRow from '../../../common/components/ListRow';
import ProgressBar from '../../../common/components/ProgressBar';

const UploadProgress = ({ fileName, progress, onCancel }) => {
  const { t } = useTranslation();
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
      <ProgressBar
        percent={percent}
        accessible
        role="progressbar"
        aria-label={t('account.upload.progressLabel', { name: fileName })}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
});

export default UploadProgress;

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../common/components/Card';
import IconButton from '../../../common/components/IconButton';
import ListRow from '../../../common/components/ListRow';
import { spacing } from '../../../theme';
import { useDocumentViewer } from '../hooks/useDocumentViewer';
import DocumentThumbnail from './DocumentThumbnail';

const UploadedFile = ({ file, onRemove }) => {
  const { t } = useTranslation();
  const { openDocument, isOpening, viewer } = useDocumentViewer();

  return (
    <Card style={styles.card}>
      <ListRow
        aria-label={t('account.documents.viewLabel', { name: file.name })}
        leading={<DocumentThumbnail file={file} />}
        title={file.name}
        subtitle={t(isOpening ? 'account.upload.opening' : 'account.upload.uploaded')}
        hasChevron={false}
        onPress={() => openDocument(file)}
        style={styles.row}
      />
      <IconButton
        icon="trash-outline"
        color="textMuted"
        label={t('account.upload.remove', { name: file.name })}
        onPress={onRemove}
      />
      {viewer}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 0,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  row: { flex: 1 },
});

export default UploadedFile;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../common/components/Badge';
import Button from '../../../common/components/Button';
import ListRow from '../../../common/components/ListRow';
import { spacing } from '../../../theme';
import { CHECK_ICONS } from '../checkLabels';
import { useDocumentViewer } from '../hooks/useDocumentViewer';
import { describeOwnCheck } from '../ownChecks';

const CheckRow = ({ check, user }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openDocument, isOpening, viewer } = useDocumentViewer();
  const { title, subtitle, badge, uploadLabel } = describeOwnCheck(check, user);
  const hasActions = Boolean(check.file || uploadLabel);

  return (
    <View>
      <ListRow
        icon={CHECK_ICONS[check.kind]}
        title={title}
        subtitle={subtitle}
        trailing={<Badge {...badge} />}
        style={hasActions && styles.rowWithActions}
      />
      <View style={styles.actions}>
        {check.file && (
          <Button
            variant="text"
            label={t('account.documents.view')}
            accessibilityLabel={t('account.documents.viewLabel', { name: title })}
            isLoading={isOpening}
            onPress={() => openDocument(check.file)}
            style={styles.action}
          />
        )}
        {uploadLabel && (
          <Button
            variant="text"
            label={uploadLabel}
            accessibilityLabel={t('common.labelWithValue', { label: title, value: uploadLabel })}
            onPress={() => navigation.navigate('EditDocument', { kind: check.kind })}
          />
        )}
      </View>
      {viewer}
    </View>
  );
};

const styles = StyleSheet.create({
  rowWithActions: { paddingBottom: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, paddingLeft: 52 },
  action: { alignItems: 'flex-start' },
});

export default CheckRow;

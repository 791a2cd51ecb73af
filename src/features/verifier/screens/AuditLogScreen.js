import { useTranslation } from 'react-i18next';

import EmptyState from '../../../common/components/EmptyState';
import NavigationHeader from '../../../common/components/NavigationHeader';
import PagedList from '../../../common/components/PagedList';
import Screen from '../../../common/components/Screen';
import Text from '../../../common/components/Text';
import { getZonedDate } from '../../../common/utils/dates';
import { formatDateWithYear } from '../../../common/utils/formatters';
import AuditEntryRow from '../components/AuditEntryRow';
import { useAuditLog } from '../hooks/useVerificationQueries';

const renderEntry = ({ item }) => <AuditEntryRow entry={item} />;

const formatEntryDate = (entry) => formatDateWithYear(getZonedDate(entry.createdAt));

const AuditLogScreen = ({ route }) => {
  const { t } = useTranslation();
  const { userId, displayName } = route.params;

  return (
    <Screen isScrollable={false} header={<NavigationHeader title={t('verifier.auditLog.title')} />}>
      <PagedList
        isGrouped
        query={useAuditLog(userId)}
        header={<Text variant="heading">{displayName}</Text>}
        renderItem={renderEntry}
        getSectionTitle={formatEntryDate}
        emptyState={
          <EmptyState
            icon="time-outline"
            title={t('verifier.auditLog.emptyTitle')}
            message={t('verifier.auditLog.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default AuditLogScreen;

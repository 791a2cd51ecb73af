import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Badge from '../../../common/components/Badge';
import Card from '../../../common/components/Card';
import ListRow from '../../../common/components/ListRow';
import NavigationHeader from '../../../common/components/NavigationHeader';
import Notice from '../../../common/components/Notice';
import QueryState from '../../../common/components/QueryState';
import RowGroup from '../../../common/components/RowGroup';
import Screen from '../../../common/components/Screen';
import SectionLabel from '../../../common/components/SectionLabel';
import SkeletonRows from '../../../common/components/SkeletonRows';
import Text from '../../../common/components/Text';
import { formatDateWithYear } from '../../../common/utils/formatters';
import { CHECK_ICONS, formatCheckKind, getCheckResultBadge } from '../../account/checkLabels';
import { useCheckRecord } from '../hooks/useManagementQueries';

const EMPLOYER_DUTY_ICONS = {
  workHistory: 'briefcase',
  referee: 'call',
  interview: 'chatbubbles',
  riskAssessment: 'clipboard',
};

const CheckRecordScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useCheckRecord(route.params);

  const formatCheckDetails = ({ kind, checkedAt }, { registrationNo }) =>
    [
      kind === 'registration' &&
        registrationNo &&
        t('manageJob.checkRecord.registrationNo', { registrationNo }),
      checkedAt &&
        t('manageJob.checkRecord.checkedAt', {
          context: kind,
          date: formatDateWithYear(checkedAt),
        }),
    ]
      .filter(Boolean)
      .join('\n');

  const renderRecord = (record) => (
    <>
      <Text role="heading" variant="title">
        {record.teacherName}
      </Text>
      {record.isPoliceVetRenewalDue && (
        <Notice
          tone="warning"
          message={t('manageJob.checkRecord.renewalDue', {
            date: formatDateWithYear(record.policeVetRenewalDate),
          })}
        />
      )}
      <SectionLabel>{t('manageJob.checkRecord.checks')}</SectionLabel>
      <RowGroup>
        {record.checks.map((check) => (
          <ListRow
            key={check.kind}
            icon={CHECK_ICONS[check.kind]}
            title={formatCheckKind(check.kind)}
            subtitle={formatCheckDetails(check, record)}
            trailing={<Badge {...getCheckResultBadge(check.result)} />}
          />
        ))}
      </RowGroup>
      <SectionLabel>{t('manageJob.checkRecord.dutiesTitle')}</SectionLabel>
      <Card>
        <Text variant="secondary">{t('manageJob.checkRecord.dutiesMessage')}</Text>
        {Object.entries(EMPLOYER_DUTY_ICONS).map(([duty, icon]) => (
          <ListRow
            key={duty}
            icon={icon}
            tone="neutral"
            title={t(`manageJob.checkRecord.duties.${duty}`)}
            style={styles.duty}
          />
        ))}
      </Card>
    </>
  );

  return (
    <Screen
      header={<NavigationHeader title={t('manageJob.checkRecord.title')} />}
      onRefresh={() => query.refetch({ throwOnError: true })}
    >
      <QueryState query={query} skeleton={<SkeletonRows count={3} />}>
        {renderRecord}
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({
  duty: { paddingVertical: 0 },
});

export default CheckRecordScreen;

import { useTranslation } from 'react-i18next';

import ListRow from '../../../common/components/ListRow';
import RowGroup from '../../../common/components/RowGroup';
import SectionLabel from '../../../common/components/SectionLabel';
import { formatDateList, formatTimeRange } from '../../../common/utils/formatters';
import { formatRoleDetails } from '../providerLabels';

const JobDetails = ({ job }) => {
  const { t } = useTranslation();

  return (
    <>
      <SectionLabel>{t('manageJob.details')}</SectionLabel>
      <RowGroup>
        <ListRow
          icon="calendar"
          title={formatDateList(job.workDates)}
          subtitle={formatTimeRange(job.dailyStart, job.dailyEnd)}
        />
        <ListRow icon="happy" title={job.ageGroup} subtitle={formatRoleDetails(job)} />
        {job.notes !== '' && (
          <ListRow icon="document-text" title={t('provider.notes')} subtitle={job.notes} />
        )}
        {job.autoConfirm && job.isActive && (
          <ListRow
            icon="flash"
            tone="warning"
            title={t('provider.autoConfirm')}
            subtitle={t('provider.autoConfirmHint')}
          />
        )}
      </RowGroup>
    </>
  );
};

export default JobDetails;

import { useTranslation } from 'react-i18next';

import ListRow from '../../../common/components/ListRow';
import RowGroup from '../../../common/components/RowGroup';
import { formatDate } from '../../../common/utils/formatters';
import { joinDetails } from '../../jobs/jobLabels';
import { useJobForm } from '../hooks/useJobDraft';

/** Also loads the defaults while there is no draft, so that the first step opens with them. */
const DraftRow = ({ onPress }) => {
  const { t } = useTranslation();
  const { values, hasDraft } = useJobForm();

  if (!hasDraft) return null;

  return (
    <RowGroup>
      <ListRow
        icon="create"
        title={t('provider.jobs.draft')}
        subtitle={joinDetails(values.ageGroup, formatDate(values.startDate))}
        onPress={onPress}
      />
    </RowGroup>
  );
};

export default DraftRow;

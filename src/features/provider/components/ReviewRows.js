import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import ListRow from '../../../common/components/ListRow';
import RowGroup from '../../../common/components/RowGroup';
import { formatDateList, formatHours, formatTimeRange } from '../../../common/utils/formatters';
import { joinDetails } from '../../jobs/jobLabels';
import { formatRoleDetails } from '../providerLabels';

/** `request` is the JobRequest. `totalMinutes` is undefined until the preview has loaded. */
const ReviewRows = ({ request, workDates, totalMinutes, onEditSchedule, onEditRole }) => {
  const { t } = useTranslation();

  const renderEditButton = (accessibilityLabel, onPress) => (
    <Button
      variant="text"
      label={t('postJob.review.edit')}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    />
  );

  return (
    <RowGroup>
      <ListRow
        icon="calendar"
        title={formatDateList(workDates)}
        subtitle={joinDetails(
          formatTimeRange(request.dailyStart, request.dailyEnd),
          totalMinutes && formatHours(totalMinutes),
        )}
        trailing={renderEditButton(t('postJob.review.editSchedule'), onEditSchedule)}
      />
      <ListRow
        icon="happy"
        title={request.ageGroup}
        subtitle={formatRoleDetails(request)}
        trailing={renderEditButton(t('postJob.review.editRole'), onEditRole)}
      />
      <ListRow
        icon="document-text"
        title={t('provider.notes')}
        subtitle={request.notes || t('provider.noNotes')}
        trailing={renderEditButton(t('manageJob.editNotes.action'), onEditRole)}
      />
    </RowGroup>
  );
};

export default ReviewRows;

import { useTranslation } from 'react-i18next';

import DateTile from '../../../common/components/DateTile';
import ListRow from '../../../common/components/ListRow';
import Text from '../../../common/components/Text';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { formatHours, formatTimeRange } from '../../../common/utils/formatters';
import { formatRate, joinDetails } from '../jobLabels';

const BookedShiftRow = ({ shift, isToday }) => {
  const { t } = useTranslation();
  const isTeacher = useCurrentUser().role === 'teacher';
  const { qualified, registrationNo } = shift;
  const qualification = qualified
    ? t('hours.qualified', { registrationNo })
    : t('hours.unqualified');

  return (
    <ListRow
      accessible
      leading={<DateTile date={shift.workDate} isToday={isToday} />}
      title={isTeacher ? shift.organisationName : shift.teacherName}
      subtitle={isTeacher ? shift.ageGroup : qualification}
    >
      <Text variant="secondary" color="textMuted">
        {formatTimeRange(shift.startTime, shift.endTime)}
      </Text>
      <Text variant="labelStrong" color="accent">
        {joinDetails(formatHours(shift.minutes), formatRate(shift.hourlyRateCents))}
      </Text>
    </ListRow>
  );
};

export default BookedShiftRow;

import { useTranslation } from 'react-i18next';

import DateTile from '../../../common/components/DateTile';
import ListRow from '../../../common/components/ListRow';
import Text from '../../../common/components/Text';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { formatHours, formatMoney, formatTimeRange } from '../../../common/utils/formatters';

const BookedShiftRow = ({ shift, isToday }) => {
  const { t } = useTranslation();
  const isTeacher = useCurrentUser().role === 'teacher';
  const { qualified, registrationNo, hourlyRateCents } = shift;
  const hours = formatHours(shift.minutes / 60);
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
        {hourlyRateCents
          ? t('hours.hoursAtRate', { hours, rate: formatMoney(hourlyRateCents) })
          : hours}
      </Text>
    </ListRow>
  );
};

export default BookedShiftRow;

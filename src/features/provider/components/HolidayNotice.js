import { useTranslation } from 'react-i18next';

import Notice from '../../../common/components/Notice';
import { formatDate, formatLongDate } from '../../../common/utils/formatters';
import { isWeekday } from '../jobDraft';

const HolidayNotice = ({ days }) => {
  const { t } = useTranslation();
  // A holiday on a weekend that is not covered changes nothing.
  const holidays = days.filter(
    ({ date, holidayName, isWorkDate }) => holidayName && (isWorkDate || isWeekday(date)),
  );

  if (holidays.length === 0) return null;

  const isList = holidays.length > 1;
  const lines = holidays.map(({ date, holidayName, isWorkDate }) =>
    t(isList ? 'postJob.holidays.listItem' : 'postJob.holidays.sentence', {
      context: isWorkDate ? 'covered' : 'omitted',
      date: isList ? formatDate(date) : formatLongDate(date),
      holidayName,
    }),
  );

  return <Notice title={isList && t('postJob.holidays.title')} message={lines.join('\n')} />;
};

export default HolidayNotice;

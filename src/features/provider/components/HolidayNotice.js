import { useTranslation } from 'react-i18next';

import Notice from '../../../common/components/Notice';
import { formatLongDate } from '../../../common/utils/formatters';
import { isWeekday } from '../jobDraft';

const HolidayNotice = ({ days }) => {
  const { t } = useTranslation();
  // A holiday on a weekend that is not covered changes nothing.
  const sentences = days
    .filter(({ date, holidayName, isWorkDate }) => holidayName && (isWorkDate || isWeekday(date)))
    .map(({ date, holidayName, isWorkDate }) =>
      t(isWorkDate ? 'postJob.when.holidayCovered' : 'postJob.when.holidayOmitted', {
        date: formatLongDate(date),
        holidayName,
      }),
    );

  return sentences.length > 0 ? <Notice message={sentences.join('\n')} /> : null;
};

export default HolidayNotice;

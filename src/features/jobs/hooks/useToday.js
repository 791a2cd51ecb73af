import { useCurrentTime } from '../../../common/hooks/useCurrentTime';
import { getZonedDate } from '../../../common/utils/dates';

/** The current `YYYY-MM-DD` date in `timeZone`. */
export const useToday = (timeZone) => getZonedDate(useCurrentTime(), timeZone);

import { getZonedDate } from '../utils/dates';
import { useCurrentTime } from './useCurrentTime';

/** The current `YYYY-MM-DD` date in `timeZone`. */
export const useToday = (timeZone) => getZonedDate(useCurrentTime(), timeZone);

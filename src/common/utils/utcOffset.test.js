import { getDatesInRange } from './dates';
import { getUtcOffset } from './utcOffset';

// Either side of the time of day at which a transition can happen.
const INSTANTS = getDatesInRange('2020-01-01', '2047-12-31').flatMap((date) => [
  new Date(`${date}T13:59:59.999Z`),
  new Date(`${date}T14:00:00.000Z`),
]);

describe('getUtcOffset', () => {
  it.each(['Pacific/Auckland', 'Pacific/Chatham'])(
    'agrees with the time zone database for %s from 2020 to 2047',
    (timeZone) => {
      const formatter = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
      const getExpectedOffset = (instant) => {
        const [, hours, minutes] = formatter.format(instant).match(/GMT\+(\d+):(\d+)/);
        return Number(hours) * 60 + Number(minutes);
      };

      const mismatches = INSTANTS.filter(
        (instant) => getUtcOffset(instant, timeZone) !== getExpectedOffset(instant),
      );

      expect(mismatches).toEqual([]);
    },
  );
});

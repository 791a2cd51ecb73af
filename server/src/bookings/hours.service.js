import { Dependencies, Injectable } from '@nestjs/common';

import { FieldError } from '../common/api-error.js';
import { countDays, getZonedTime } from '../common/dates.js';
import { formatHoursCsv } from './hours-csv.js';
import { HoursRepository } from './hours.repository.js';

const MAX_RANGE_DAYS = 366;

function assertValidRange({ startDate, endDate }) {
  const dayCount = countDays(startDate, endDate);
  if (dayCount < 1 || dayCount > MAX_RANGE_DAYS) {
    throw new FieldError(
      'endDate',
      `${startDate} to ${endDate} is not a range of 1 to ${MAX_RANGE_DAYS} days`,
      'invalid_date_range',
    );
  }
}

const addWallClockTimes = (shift) => ({
  ...shift,
  startTime: getZonedTime(shift.startsAt, shift.timeZone),
  endTime: getZonedTime(shift.endsAt, shift.timeZone),
});

@Injectable()
@Dependencies(HoursRepository)
export class HoursService {
  constructor(hoursRepository) {
    this.hoursRepository = hoursRepository;
  }

  async listHours(account, query) {
    assertValidRange(query);
    const { items, nextCursor } = await this.hoursRepository.listShiftPage(account, query);
    const totals = await this.hoursRepository.computeTotals(account, query);
    return { items: items.map(addWallClockTimes), nextCursor, ...totals };
  }

  async exportHours(account, range) {
    assertValidRange(range);
    const shifts = await this.hoursRepository.listAllShifts(account, range);
    return formatHoursCsv(account.role, shifts.map(addWallClockTimes));
  }
}

import { Dependencies, Injectable } from '@nestjs/common';

import { FieldError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { addYearsToDate, getTimeZone, getZonedDate } from '../common/dates.js';
import { Database } from '../database/database.js';
import { UsersRepository } from '../users/users.repository.js';
import { AvailabilityRepository } from './availability.repository.js';

// Beyond the last date that a job can cover.
const EDITABLE_YEARS = 2;

function assertEditableDates(dates, { today, lastEditableDate }) {
  const invalidDate = dates.find((date) => date < today || date > lastEditableDate);
  if (invalidDate) {
    throw new FieldError(
      'overrides',
      `date ${invalidDate} is not from ${today} to ${lastEditableDate}`,
      'date_out_of_range',
    );
  }
  if (new Set(dates).size < dates.length) {
    throw new FieldError('overrides', 'overrides names a date more than once');
  }
}

@Injectable()
@Dependencies(AvailabilityRepository, UsersRepository, Database, Clock)
export class AvailabilityService {
  constructor(availabilityRepository, usersRepository, database, clock) {
    this.availabilityRepository = availabilityRepository;
    this.usersRepository = usersRepository;
    this.database = database;
    this.clock = clock;
  }

  async getAvailability(teacherId) {
    const { teacher } = await this.usersRepository.findProfile(teacherId);
    const range = this.#getEditableRange(teacher);
    return {
      ...range,
      availableDays: teacher.availableDays,
      overrides: await this.availabilityRepository.listOverrides(teacherId, range.today),
      bookedDates: await this.availabilityRepository.listBookedDates(teacherId, range.today),
    };
  }

  setOverrides(teacherId, overrides) {
    return this.database.runInTransaction(async () => {
      const { teacher } = await this.usersRepository.lockProfile(teacherId);
      assertEditableDates(
        overrides.map(({ date }) => date),
        this.#getEditableRange(teacher),
      );
      await this.availabilityRepository.replaceOverrides(teacherId, overrides);
      return this.getAvailability(teacherId);
    });
  }

  #getEditableRange(teacher) {
    const today = getZonedDate(this.clock.getCurrentTime(), getTimeZone(teacher));
    return { today, lastEditableDate: addYearsToDate(today, EDITABLE_YEARS) };
  }
}

import { Dependencies, Injectable } from '@nestjs/common';

import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { EventsService } from '../events/events.service.js';
import { TeachersRepository } from '../teachers/teachers.repository.js';
import { OrganisationsService } from './organisations.service.js';
import { PreferencesRepository } from './preferences.repository.js';

/** An organisation's favourite and blocked teachers. A teacher is never told of either. */
@Injectable()
@Dependencies(
  PreferencesRepository,
  TeachersRepository,
  OrganisationsService,
  EventsService,
  Database,
  Clock,
)
export class PreferencesService {
  constructor(
    preferencesRepository,
    teachersRepository,
    organisationsService,
    eventsService,
    database,
    clock,
  ) {
    this.preferencesRepository = preferencesRepository;
    this.teachersRepository = teachersRepository;
    this.organisationsService = organisationsService;
    this.eventsService = eventsService;
    this.database = database;
    this.clock = clock;
  }

  async listTeachers({ organisationId }, query) {
    const { items, nextCursor } = await this.preferencesRepository.listPreferences(
      organisationId,
      query,
    );
    return { items: await this.#listSummaries(organisationId, items), nextCursor };
  }

  setPreference({ organisationId }, teacherId, preference) {
    return this.database.runInTransaction(async () => {
      if (!(await this.preferencesRepository.isKnownTeacher(organisationId, teacherId))) {
        throw new NotFoundError('Teacher', teacherId);
      }
      if (preference === null) {
        await this.preferencesRepository.deletePreference(organisationId, teacherId);
      } else {
        await this.preferencesRepository.savePreference(organisationId, teacherId, preference);
      }
      if (preference === 'blocked') {
        const jobIds = await this.organisationsService.listActiveJobIds(organisationId);
        this.eventsService.removeFromJobRooms(teacherId, jobIds);
      }
      const [summary] = await this.#listSummaries(organisationId, [{ teacherId }]);
      return summary;
    });
  }

  async #listSummaries(organisationId, preferences) {
    const now = this.clock.getCurrentTime();
    const rows = await this.teachersRepository.attachSummaries(preferences, organisationId, now);
    return rows.map(({ teacher }) => teacher);
  }
}

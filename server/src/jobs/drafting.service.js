import { Dependencies, Injectable } from '@nestjs/common';

import { Clock } from '../common/clock.js';
import { countMinutes } from '../common/dates.js';
import { MatchingRepository } from '../matching/matching.repository.js';
import { OrganisationsService } from '../organisations/organisations.service.js';
import { createCriteria } from './job-matching.service.js';
import { JobsRepository } from './jobs.repository.js';
import { buildShifts, findNextWorkDate, listCalendarDays } from './schedule.js';

const FIRST_JOB_DEFAULTS = {
  ece: { dailyStart: '08:00', dailyEnd: '16:00', sector: 'ece', qualifiedRequired: false },
  school: { dailyStart: '08:30', dailyEnd: '15:00', sector: 'primary', qualifiedRequired: true },
};

/** Answers the questions that the Post job screens ask before anything is stored. */
@Injectable()
@Dependencies(JobsRepository, MatchingRepository, OrganisationsService, Clock)
export class DraftingService {
  constructor(jobsRepository, matchingRepository, organisationsService, clock) {
    this.jobsRepository = jobsRepository;
    this.matchingRepository = matchingRepository;
    this.organisationsService = organisationsService;
    this.clock = clock;
  }

  async getDefaults({ organisationId }) {
    const organisation = await this.organisationsService.getOrganisation(organisationId);
    const latestJob = await this.jobsRepository.findLatestJob(organisationId);
    const defaults = latestJob ?? {
      ...FIRST_JOB_DEFAULTS[organisation.type],
      ageGroup: null,
      hourlyRateCents: null,
    };
    return {
      ...defaults,
      startDate: findNextWorkDate(defaults.dailyEnd, organisation, this.clock.getCurrentTime()),
    };
  }

  async getCalendar({ organisationId }, range) {
    const organisation = await this.organisationsService.getOrganisation(organisationId);
    return { days: listCalendarDays(range, organisation, this.clock.getCurrentTime()) };
  }

  async previewJob({ organisationId }, request) {
    const organisation = await this.organisationsService.getOrganisation(organisationId);
    const shifts = buildShifts(request, organisation, this.clock.getCurrentTime());
    const criteria = createCriteria(organisation, request, shifts);
    const matchCount = await this.matchingRepository.countMatches(criteria);
    return {
      workDates: shifts.map(({ workDate }) => workDate),
      totalMinutes: countMinutes(shifts),
      matchCount,
      suggestions: matchCount === 0 ? await this.#listSuggestions(criteria) : [],
    };
  }

  async #listSuggestions(criteria) {
    const alternatives = {
      include_unqualified: { ...criteria, qualifiedRequired: false },
      first_day_only: { ...criteria, shifts: criteria.shifts.slice(0, 1) },
    };
    const suggestions = await Promise.all(
      Object.entries(alternatives).map(async ([kind, alternative]) => ({
        kind,
        matchCount: await this.matchingRepository.countMatches(alternative),
      })),
    );
    return suggestions.filter(({ matchCount }) => matchCount > 0);
  }
}

import { randomUUID } from 'node:crypto';

import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import { AdminActionsService } from '../../src/applications/admin-actions.service.js';
import { InvitationsService } from '../../src/applications/invitations.service.js';
import { JobClosureService } from '../../src/applications/job-closure.service.js';
import { TeacherActionsService } from '../../src/applications/teacher-actions.service.js';
import { Clock } from '../../src/common/clock.js';
import { getInstant } from '../../src/common/dates.js';
import { JobMatchingService } from '../../src/jobs/job-matching.service.js';
import { PostingService } from '../../src/jobs/posting.service.js';
import { findNextWorkDate } from '../../src/jobs/schedule.js';
import { QuestionsService } from '../../src/questions/questions.service.js';
import { PROVIDERS } from './demo-people.js';

const EARLIEST_FINISH = '14:30';
const PAST_DAY_COUNT = 21;
const FUTURE_WORK_DAY_COUNT = 10;

// `dayIndex` counts business days: 0 is the next whose shifts have not ended, and -1 the one before.
const JOBS = [
  { admin: 'Hana Walker', dayIndex: -6, ageGroup: 'Under 2s', booked: 'Mere Paki' },
  { admin: 'Hana Walker', dayIndex: -4, ageGroup: '3–5 years', booked: 'Sione Fonua' },
  {
    admin: 'Grant Ellis',
    dayIndex: -3,
    ageGroup: 'Years 5–6',
    sector: 'primary',
    booked: 'Mere Paki',
  },
  { admin: 'Hana Walker', dayIndex: -3, ageGroup: 'Mixed ages' },
  { admin: 'Hana Walker', dayIndex: -2, ageGroup: '2–3 years', booked: 'Mere Paki' },
  { admin: 'Hana Walker', dayIndex: 5, ageGroup: '2–3 years', isCancelled: true },
  {
    admin: 'Hana Walker',
    dayIndex: 1,
    ageGroup: 'Mixed ages',
    dailyStart: '09:00',
    dailyEnd: '17:00',
    booked: 'Sione Fonua',
  },
  {
    admin: 'Hana Walker',
    dayIndex: 2,
    dayCount: 3,
    ageGroup: '3–5 years',
    applicants: ['Sione Fonua', 'Anna Liu'],
  },
  {
    admin: 'Grant Ellis',
    dayIndex: 1,
    dayCount: 2,
    ageGroup: 'Years 3–4',
    sector: 'primary',
    qualifiedRequired: true,
    dailyStart: '08:30',
    dailyEnd: '15:00',
    applicants: ['Mere Paki'],
  },
  {
    admin: 'Grant Ellis',
    dayIndex: 7,
    ageGroup: 'Years 1–2',
    sector: 'primary',
    dailyStart: '08:30',
    dailyEnd: '15:00',
    booked: 'Mere Paki',
  },
  {
    admin: 'Sela Taufa',
    dayIndex: 3,
    ageGroup: '3–5 years',
    dailyEnd: '14:30',
    hourlyRateCents: 3400,
    notes: 'We walk to the park after morning tea, so wear good shoes.',
    invited: ['Mere Paki'],
    questions: [
      { asker: 'Mere Paki', text: 'Is there parking?', answer: 'Yes, behind the church hall.' },
    ],
  },
  {
    admin: 'Sela Taufa',
    dayIndex: 4,
    ageGroup: '3–5 years',
    dailyEnd: '14:30',
    hourlyRateCents: 3400,
    booked: 'Mere Paki',
  },
  {
    admin: 'Ruth Adams',
    dayIndex: 5,
    ageGroup: 'Mixed ages',
    dailyStart: '09:00',
    dailyEnd: '17:00',
  },
  { admin: 'Wiremu Kereama', dayIndex: 2, ageGroup: 'Years 9–10', sector: 'secondary' },
  { admin: 'Claire Dunn', dayIndex: 1, ageGroup: 'Under 2s' },
  {
    admin: 'Hana Walker',
    dayIndex: 0,
    ageGroup: 'Under 2s',
    dailyStart: '07:30',
    dailyEnd: '15:30',
    qualifiedRequired: true,
    hourlyRateCents: 3600,
    notes: 'Park on the street and come to the side gate. Bring a sun hat.',
    invited: ['Sione Fonua', 'Anna Liu'],
    questions: [
      {
        asker: 'Anna Liu',
        text: 'Is lunch provided?',
        answer: 'Yes, you’re welcome to eat with the tamariki.',
      },
      { asker: 'Sione Fonua', text: 'Is there somewhere to lock a bike?' },
    ],
  },
];

/** Returns a function from a `dayIndex` to its date. */
function createDateResolver(now) {
  const findDateAfter = (instant) =>
    findNextWorkDate(EARLIEST_FINISH, PROVIDERS[0].organisation, instant);
  const dates = [findDateAfter(subDays(now, PAST_DAY_COUNT))];
  while (dates.length < PAST_DAY_COUNT + FUTURE_WORK_DAY_COUNT) {
    dates.push(findDateAfter(getInstant(dates.at(-1), EARLIEST_FINISH)));
  }
  const originIndex = dates.indexOf(findDateAfter(now));
  return (dayIndex) => dates[originIndex + dayIndex];
}

async function seedApplications(app, accounts, jobId, { admin, invited, applicants = [], booked }) {
  const applyForJob = (name) =>
    app.get(TeacherActionsService).applyForJob(accounts.get(name), jobId);
  if (invited) {
    const teacherIds = invited.map((name) => accounts.get(name).id);
    await app.get(InvitationsService).inviteTeachers(accounts.get(admin), jobId, teacherIds);
  }
  for (const name of applicants) {
    await applyForJob(name);
  }
  if (booked) {
    const application = await applyForJob(booked);
    await app.get(AdminActionsService).confirmApplication(accounts.get(admin), application.id);
  }
}

async function seedQuestions(app, accounts, jobId, { admin, questions = [] }) {
  const questionsService = app.get(QuestionsService);
  for (const { asker, text, answer } of questions) {
    const { id } = await questionsService.askQuestion(accounts.get(asker), jobId, text);
    if (answer) {
      await questionsService.updateQuestion(accounts.get(admin), id, { answer, pinned: true });
    }
  }
}

/** Plays each job through the real services, with the clock set to when it was posted. */
export async function seedJobs(app, accountsByName, now) {
  const clock = app.get(Clock);
  const resolveDate = createDateResolver(now);
  for (const [index, job] of JOBS.entries()) {
    const id = randomUUID();
    const admin = accountsByName.get(job.admin);
    const startDate = resolveDate(job.dayIndex);
    const endDate = resolveDate(job.dayIndex + (job.dayCount ?? 1) - 1);
    const defaults = {
      dailyStart: '08:00',
      dailyEnd: '16:00',
      sector: 'ece',
      qualifiedRequired: false,
    };
    clock.setTime(
      min([getInstant(startDate, '06:15'), subMinutes(now, (JOBS.length - index) * 10)]),
    );
    await app
      .get(PostingService)
      .publishJob(admin, { ...defaults, ...job, id, startDate, endDate });
    await app.get(JobMatchingService).announceJob(id);
    clock.advanceTime({ minutes: 4 });
    await seedApplications(app, accountsByName, id, job);
    await seedQuestions(app, accountsByName, id, job);
    if (job.isCancelled) {
      await app.get(JobClosureService).cancelJob(admin, id);
    }
  }
  clock.setTime(now);
  await app.get(JobClosureService).completeOverdueJobs();
}

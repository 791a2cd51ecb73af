import { describe, expect, it } from 'vitest';

import { readBody } from '../support/api-client.js';
import { createBookedJob, createMatchedJob } from '../support/deliveries.js';
import { cancelJob } from '../support/jobs.js';
import { listNotificationKinds } from '../support/notifications.js';
import { createAdmin, createColleague, createTeacher } from '../support/people.js';
import { askQuestion, createJobWithQuestion, listQuestions } from '../support/questions.js';
import { setUpServer } from '../support/set-up-server.js';
import { server } from '../support/test-server.js';

setUpServer();

const postQuestion = (user, job, text = 'Is lunch provided?') =>
  user.api.post(`/jobs/${job.id}/questions`).send({ text });

const CALLERS_WITHOUT_ACCESS = [
  ['a teacher outside the radius', () => createTeacher({ distanceKm: 30 })],
  ["another organisation's admin", () => createAdmin()],
];

describe('asking a question', () => {
  it('stores the trimmed text, unanswered and unpinned', async () => {
    const { teacher, job } = await createMatchedJob();

    const response = await postQuestion(teacher, job, '  Is kai provided?\r\nNgā mihi ');

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      text: 'Is kai provided?\nNgā mihi',
      askedBy: teacher.id,
      answer: null,
      pinned: false,
    });
  });

  it('notifies every admin of the organisation', async () => {
    const { admin, teacher, job } = await createMatchedJob();
    const colleague = await createColleague(admin);

    await askQuestion(teacher, job);

    expect(await listNotificationKinds(admin)).toEqual(['question']);
    expect(await listNotificationKinds(colleague)).toEqual(['question']);
  });

  it('stores one question when the request is repeated', async () => {
    const { teacher, job } = await createMatchedJob();

    await Promise.all([askQuestion(teacher, job), askQuestion(teacher, job)]);

    expect(await listQuestions(teacher, job)).toHaveLength(1);
  });

  it('is open to the booked teacher once the job is filled', async () => {
    const { teacher, job } = await createBookedJob();

    const response = await postQuestion(teacher, job);

    expect(response.status).toBe(201);
  });

  it.each([
    [201, '500 characters', 'ā'.repeat(500)],
    [422, '501 characters', 'ā'.repeat(501)],
    [422, 'only whitespace', ' \n '],
  ])('gives %i for %s', async (expectedStatus, _description, text) => {
    const { teacher, job } = await createMatchedJob();

    const response = await postQuestion(teacher, job, text);

    expect(response.status).toBe(expectedStatus);
  });

  it.each(CALLERS_WITHOUT_ACCESS)('gives 404 to %s', async (_caller, createUser) => {
    const { job } = await createMatchedJob();

    const response = await postQuestion(await createUser(), job);

    expect(response.status).toBe(404);
  });

  it('is refused once the job is cancelled', async () => {
    const { admin, teacher, job } = await createBookedJob();
    await cancelJob(admin, job);

    const { body } = await postQuestion(teacher, job);

    expect(body).toMatchObject({ statusCode: 409, code: 'job_cancelled' });
  });

  it('is refused once the last shift has ended', async () => {
    const { teacher, job } = await createBookedJob();
    server.clock.setTime('2027-02-04T15:30:00+13:00');

    const { body } = await postQuestion(teacher, job);

    expect(body).toMatchObject({ statusCode: 409, code: 'job_ended' });
  });
});

describe('listing questions', () => {
  it('names the asker to the admin', async () => {
    const { admin, teacher, job } = await createJobWithQuestion();

    expect(await listQuestions(admin, job)).toMatchObject([
      { askedBy: teacher.id, askerName: teacher.displayName },
    ]);
  });

  it('does not identify the asker to another teacher', async () => {
    const { job } = await createJobWithQuestion();

    const questions = await listQuestions(await createTeacher(), job);

    expect(questions).toMatchObject([{ askedBy: null, askerName: null }]);
  });

  it("hides a deleted asker's name at once", async () => {
    const { admin, teacher, job } = await createJobWithQuestion();

    await readBody(teacher.api.delete('/me'));

    expect(await listQuestions(admin, job)).toMatchObject([{ askerName: 'Former reliever' }]);
  });

  it.each(CALLERS_WITHOUT_ACCESS)('gives 404 to %s', async (_caller, createUser) => {
    const { job } = await createJobWithQuestion();
    const user = await createUser();

    const response = await user.api.get(`/jobs/${job.id}/questions`);

    expect(response.status).toBe(404);
  });
});

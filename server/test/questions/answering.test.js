import { describe, expect, it } from 'vitest';

import { readBody } from '../support/api-client.js';
import { listEmailTitles } from '../support/deliveries.js';
import { getJob, publishJob } from '../support/jobs.js';
import { listNotificationKinds, listNotifications } from '../support/notifications.js';
import { createAdmin, createColleague, createTeacher } from '../support/people.js';
import {
  askQuestion,
  createJobWithQuestion,
  listQuestions,
  updateQuestion,
} from '../support/questions.js';
import { setUpServer } from '../support/set-up-server.js';
import { runQueuedTasks } from '../support/tasks.js';
import { removeMember } from '../support/team.js';

setUpServer();

const patchQuestion = (user, question, changes) =>
  user.api.patch(`/questions/${question.id}`).send(changes);

const getTexts = (questions) => questions.map(({ text }) => text);

describe('answering a question', () => {
  it('shows the answer to every teacher', async () => {
    const { admin, job, question } = await createJobWithQuestion();

    await updateQuestion(admin, question, { answer: ' Yes ' });

    expect(await listQuestions(await createTeacher(), job)).toMatchObject([
      { answer: 'Yes', answeredBy: admin.id },
    ]);
  });

  it('notifies the asker, quoting the question', async () => {
    const { admin, teacher, job, question } = await createJobWithQuestion('Is there parking?');

    await updateQuestion(admin, question, { answer: 'Yes' });

    expect(await listNotifications(teacher)).toMatchObject([
      { kind: 'answered', jobId: job.id, body: 'Is there parking?' },
    ]);
  });

  it('notifies the asker again when the answer is edited', async () => {
    const { admin, teacher, question } = await createJobWithQuestion();
    await updateQuestion(admin, question, { answer: 'Yes' });

    await updateQuestion(admin, question, { answer: 'Not today, sorry' });

    expect(await listNotificationKinds(teacher)).toEqual(['answered', 'answered']);
  });

  it.each([{ answer: 'Yes' }, { pinned: true }, {}])(
    'does not notify again for %j',
    async (changes) => {
      const { admin, teacher, question } = await createJobWithQuestion();
      await updateQuestion(admin, question, { answer: 'Yes' });

      await updateQuestion(admin, question, changes);

      expect(await listNotificationKinds(teacher)).toEqual(['answered']);
    },
  );

  it("updates the job's counts", async () => {
    const { admin, teacher, job, question } = await createJobWithQuestion();
    await askQuestion(teacher, job, 'Is there parking?');

    await updateQuestion(admin, question, { answer: 'Yes' });

    expect(await getJob(admin, job)).toMatchObject({ answeredCount: 1, unansweredCount: 1 });
  });

  it.each([
    [200, '1,000 characters', 'a'.repeat(1000)],
    [422, '1,001 characters', 'a'.repeat(1001)],
    [422, 'only whitespace', ' '],
    [422, 'null', null],
  ])('gives %i for %s', async (expectedStatus, _description, answer) => {
    const { admin, question } = await createJobWithQuestion();

    const response = await patchQuestion(admin, question, { answer });

    expect(response.status).toBe(expectedStatus);
  });

  it('gives 403 to a teacher', async () => {
    const { teacher, question } = await createJobWithQuestion();

    const response = await patchQuestion(teacher, question, { answer: 'Yes' });

    expect(response.status).toBe(403);
  });

  it("gives 404 to another organisation's admin", async () => {
    const { question } = await createJobWithQuestion();

    const response = await patchQuestion(await createAdmin(), question, { answer: 'Yes' });

    expect(response.status).toBe(404);
  });
});

describe('pinning a question', () => {
  async function pinOldestOfThree() {
    const { admin, teacher, job, question } = await createJobWithQuestion('First');
    await askQuestion(teacher, job, 'Second');
    await askQuestion(teacher, job, 'Third');
    await updateQuestion(admin, question, { answer: 'Yes', pinned: true });
    return { admin, teacher, job, question };
  }

  it('lists it first', async () => {
    const { teacher, job } = await pinOldestOfThree();

    expect(getTexts(await listQuestions(teacher, job))).toEqual(['First', 'Third', 'Second']);
  });

  it('continues with the unpinned questions on the next page', async () => {
    const { teacher, job } = await pinOldestOfThree();
    const path = `/jobs/${job.id}/questions`;
    const { nextCursor } = await readBody(teacher.api.get(path).query({ limit: 1 }));

    const { items } = await readBody(teacher.api.get(path).query({ cursor: nextCursor }));

    expect(getTexts(items)).toEqual(['Third', 'Second']);
  });

  it('is undone by unpinning', async () => {
    const { admin, teacher, job, question } = await pinOldestOfThree();

    await updateQuestion(admin, question, { pinned: false });

    expect(getTexts(await listQuestions(teacher, job))).toEqual(['Third', 'Second', 'First']);
  });

  it("keeps a colleague's answer and its author", async () => {
    const { admin, question } = await createJobWithQuestion();
    await updateQuestion(admin, question, { answer: 'Yes' });

    const pinned = await updateQuestion(await createColleague(admin), question, { pinned: true });

    expect(pinned).toMatchObject({ answer: 'Yes', answeredBy: admin.id });
  });
});

describe('hiding a question', () => {
  async function createHiddenQuestion(changes) {
    const { admin, teacher, job, question } = await createJobWithQuestion('Is Nikau still there?');
    await updateQuestion(admin, question, { hidden: true, ...changes });
    return { admin, teacher, job, question };
  }

  it('removes it for other teachers', async () => {
    const { job } = await createHiddenQuestion();

    expect(await listQuestions(await createTeacher(), job)).toEqual([]);
  });

  it.each(['teacher', 'admin'])('marks it hidden for its own %s', async (role) => {
    const { job, ...users } = await createHiddenQuestion();

    expect(await listQuestions(users[role], job)).toMatchObject([{ hidden: true }]);
  });

  it('stops it counting as unanswered', async () => {
    const { admin, job } = await createHiddenQuestion();

    expect(await getJob(admin, job)).toMatchObject({ unansweredCount: 0 });
  });

  it('stops an email that would quote it', async () => {
    const { admin } = await createHiddenQuestion();

    await runQueuedTasks();

    expect(listEmailTitles(admin)).toEqual([]);
  });

  it("removes its text from the asker's alert", async () => {
    const { teacher } = await createHiddenQuestion({ answer: 'Please call us' });

    const [{ body }] = await listNotifications(teacher);

    expect(body).toMatch(/^Little Kōwhai Early Learning, Thu/);
  });

  it('is undone by unhiding', async () => {
    const { admin, job, question } = await createHiddenQuestion();

    await updateQuestion(admin, question, { hidden: false });

    expect(await listQuestions(await createTeacher(), job)).toHaveLength(1);
  });
});

describe("answering an admin's question", () => {
  async function createAdminQuestion() {
    const asker = await createAdmin();
    const question = await askQuestion(asker, await publishJob(asker));
    return { asker, colleague: await createColleague(asker), question };
  }

  it('notifies her', async () => {
    const { asker, colleague, question } = await createAdminQuestion();

    await updateQuestion(colleague, question, { answer: 'Yes' });

    expect(await listNotificationKinds(asker)).toEqual(['answered']);
  });

  it('does not notify her of her own answer', async () => {
    const { asker, question } = await createAdminQuestion();

    await updateQuestion(asker, question, { answer: 'Yes' });

    expect(await listNotificationKinds(asker)).toEqual([]);
  });

  it('does not notify her once she is removed from the team', async () => {
    const { asker, colleague, question } = await createAdminQuestion();
    await removeMember(colleague, asker);

    await updateQuestion(colleague, question, { answer: 'Yes' });

    expect(await listNotificationKinds(asker)).toEqual([]);
  });
});

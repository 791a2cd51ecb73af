import { describe, expect, it } from 'vitest';

import { readBody } from '../support/api-client.js';
import { createMatchedJob } from '../support/deliveries.js';
import { applyForJob, cancelJob, getJob, inviteTeacher } from '../support/jobs.js';
import { createColleague, createTeacher } from '../support/people.js';
import { askQuestion, createJobWithQuestion, updateQuestion } from '../support/questions.js';
import { setUpServer } from '../support/set-up-server.js';
import { connectSocket, flushEvents, watchJobs } from '../support/sockets.js';
import { runQueuedTasks } from '../support/tasks.js';

setUpServer();

const expectEvent = (socket, eventName, job) =>
  expect.poll(() => socket.receivedEvents).toContainEqual([eventName, { jobId: job.id }]);

/** A socket in the job's room, with the events so far discarded. */
async function connectWatcher(teacher, job) {
  const socket = await connectSocket(teacher);
  await watchJobs(socket, [job]);
  await flushEvents(socket);
  return socket;
}

describe('job:new', () => {
  it.each([
    ['an eligible teacher', {}],
    ['a nearby teacher of another sector, who also sees the job', { sectors: ['primary'] }],
  ])('reaches %s', async (_recipient, teacherValues) => {
    const { teacher, job } = await createMatchedJob(teacherValues);
    const socket = await connectSocket(teacher);

    await runQueuedTasks();

    await expectEvent(socket, 'job:new', job);
  });

  it("reaches the admin's colleague", async () => {
    const { admin, job } = await createMatchedJob();
    const socket = await connectSocket(await createColleague(admin));

    await runQueuedTasks();

    await expectEvent(socket, 'job:new', job);
  });

  it('does not reach a teacher outside the radius', async () => {
    const { teacher } = await createMatchedJob({ distanceKm: 30 });
    const socket = await connectSocket(teacher);

    await runQueuedTasks();

    expect(await flushEvents(socket)).toEqual([]);
  });
});

describe('application:updated', () => {
  it('reaches an invited teacher', async () => {
    const { admin, teacher, job } = await createMatchedJob();
    const socket = await connectSocket(teacher);

    await inviteTeacher(admin, job, teacher);

    await expectEvent(socket, 'application:updated', job);
  });

  it('reaches the admin when a teacher applies', async () => {
    const { admin, teacher, job } = await createMatchedJob();
    const socket = await connectSocket(admin);

    await applyForJob(teacher, job);

    await expectEvent(socket, 'application:updated', job);
  });

  it("reaches the job's room when a job without applicants is cancelled", async () => {
    const { admin, teacher, job } = await createMatchedJob();
    const socket = await connectWatcher(teacher, job);

    await cancelJob(admin, job);

    await expectEvent(socket, 'application:updated', job);
  });

  it('arrives after the commit, so a refetch finds the job filled', async () => {
    const { admin, teacher, job } = await createMatchedJob();
    await runQueuedTasks();
    const application = await applyForJob(await createTeacher(), job);
    const socket = await connectWatcher(teacher, job);
    const refetchedJob = new Promise((resolve) =>
      socket.once('application:updated', () => resolve(getJob(teacher, job))),
    );

    await readBody(admin.api.post(`/applications/${application.id}/confirm`));

    expect(await refetchedJob).toMatchObject({ teacherView: { unavailableReason: 'job_filled' } });
  });

  it("arrives once at a socket that is in both the user's and the job's room", async () => {
    const { admin, teacher, job } = await createMatchedJob();
    const socket = await connectWatcher(teacher, job);

    await inviteTeacher(admin, job, teacher);

    await expectEvent(socket, 'application:updated', job);
    expect(await flushEvents(socket)).toHaveLength(1);
  });
});

describe('question:new', () => {
  it('reaches the admin', async () => {
    const { admin, teacher, job } = await createMatchedJob();
    const socket = await connectSocket(admin);

    await askQuestion(teacher, job);

    await expectEvent(socket, 'question:new', job);
  });

  it("reaches the job's room", async () => {
    const { teacher, job } = await createMatchedJob();
    const socket = await connectWatcher(await createTeacher(), job);

    await askQuestion(teacher, job);

    await expectEvent(socket, 'question:new', job);
  });
});

describe('question:answered', () => {
  it('reaches the asker', async () => {
    const { admin, teacher, job, question } = await createJobWithQuestion();
    const socket = await connectSocket(teacher);

    await updateQuestion(admin, question, { answer: 'Yes' });

    await expectEvent(socket, 'question:answered', job);
  });

  it.each([{ answer: 'Yes' }, { pinned: true }, { hidden: true }])(
    "reaches the job's room after %j",
    async (changes) => {
      const { admin, job, question } = await createJobWithQuestion();
      const socket = await connectWatcher(await createTeacher(), job);

      await updateQuestion(admin, question, changes);

      await expectEvent(socket, 'question:answered', job);
    },
  );
});

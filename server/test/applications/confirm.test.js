import { describe, expect, it } from 'vitest';

import { readItems } from '../support/api-client.js';
import { applyForJob, bookTeacher, getJob, publishJob } from '../support/jobs.js';
import { listNotificationKinds } from '../support/notifications.js';
import { createAdmin, createTeacher } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';

setUpServer();

async function confirmOneOfTwoApplicants() {
  const admin = await createAdmin();
  const bookedTeacher = await createTeacher();
  const otherTeacher = await createTeacher();
  const job = await publishJob(admin);
  await applyForJob(otherTeacher, job);
  await bookTeacher(admin, job, bookedTeacher);
  return { admin, bookedTeacher, otherTeacher, job };
}

describe('confirming an application', () => {
  it('fills the job', async () => {
    const { admin, bookedTeacher, job } = await confirmOneOfTwoApplicants();

    expect(await getJob(admin, job)).toMatchObject({ state: 'filled', filledBy: bookedTeacher.id });
  });

  it('marks the competing application lost', async () => {
    const { otherTeacher, job } = await confirmOneOfTwoApplicants();

    const { teacherView } = await getJob(otherTeacher, job);

    expect(teacherView.application.state).toBe('lost');
  });

  it('notifies the booked teacher', async () => {
    const { bookedTeacher } = await confirmOneOfTwoApplicants();

    expect(await listNotificationKinds(bookedTeacher)).toEqual(['confirmed']);
  });

  it('notifies the teacher who lost the job', async () => {
    const { otherTeacher } = await confirmOneOfTwoApplicants();

    expect(await listNotificationKinds(otherTeacher)).toEqual(['filled']);
  });

  it("adds the job to the teacher's bookings", async () => {
    const { bookedTeacher, job } = await confirmOneOfTwoApplicants();

    const bookings = await readItems(bookedTeacher.api.get('/bookings?period=upcoming'));

    expect(bookings).toMatchObject([{ jobId: job.id }]);
  });
});

import { describe, expect, it } from 'vitest';

import { readBody, readItems, readPages } from '../support/api-client.js';
import { createApplication, runAction } from '../support/applications.js';
import {
  applyForJob,
  bookTeacher,
  cancelJob,
  getJob,
  inviteTeacher,
  publishJob,
} from '../support/jobs.js';
import { createAdmin, createTeacher } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { server } from '../support/test-server.js';

setUpServer();

const listJobs = (user) => readItems(user.api.get('/jobs'));

async function readIdPages(user, path) {
  const pages = await readPages(user, path);
  return pages.map((items) => items.map(({ id }) => id));
}

describe("a teacher's jobs", () => {
  it('are paged by start', async () => {
    const admin = await createAdmin();
    const friday = await publishJob(admin, { startDate: '2027-02-05' });
    const afternoon = await publishJob(admin, { dailyStart: '12:00' });
    const morning = await publishJob(admin, { dailyStart: '08:00' });

    const pages = await readIdPages(await createTeacher(), '/jobs');

    expect(pages).toEqual([[morning.id, afternoon.id], [friday.id]]);
  });

  it.each([
    [1, 10],
    [0, 10.001],
  ])('number %i at %d km with a 10 km radius', async (expectedCount, distanceKm) => {
    const teacher = await createTeacher({ distanceKm, radiusKm: 10 });
    await publishJob(await createAdmin());

    expect(await listJobs(teacher)).toHaveLength(expectedCount);
  });

  it('leave out those that are filled, cancelled or ended', async () => {
    const { admin } = await createApplication('confirmed');
    await cancelJob(admin, await publishJob(admin));
    await publishJob(admin, { dailyEnd: '09:00' });
    server.clock.setTime('2027-02-04T09:00:00+13:00');

    expect(await listJobs(await createTeacher())).toEqual([]);
  });

  it.each([
    ['sector_mismatch', { sectors: ['primary'] }],
    ['qualification_required', { qualified: false }],
    [null, { availableDays: [1] }],
  ])('give the reason %s to a teacher with %o', async (unavailableReason, values) => {
    const teacher = await createTeacher(values);
    await publishJob(await createAdmin(), { qualifiedRequired: true });

    expect(await listJobs(teacher)).toMatchObject([{ teacherView: { unavailableReason } }]);
  });

  it('mark only the job that overlaps a booking', async () => {
    const { admin, teacher } = await createApplication('confirmed');
    await publishJob(admin);
    await publishJob(admin, { startDate: '2027-02-05' });

    expect(await listJobs(teacher)).toMatchObject([
      { teacherView: { unavailableReason: 'overlapping_booking' } },
      { teacherView: { unavailableReason: null } },
    ]);
  });

  it('give 404 outside the radius', async () => {
    const teacher = await createTeacher({ distanceKm: 30 });
    const job = await publishJob(await createAdmin());

    const { status } = await teacher.api.get(`/jobs/${job.id}`);

    expect(status).toBe(404);
  });
});

describe("an admin's jobs", () => {
  it('are paged by state, with active jobs soonest first and finished jobs latest first', async () => {
    const { admin, job: filled } = await createApplication('confirmed');
    const friday = { startDate: '2027-02-05' };
    const cancelledThursday = await cancelJob(admin, await publishJob(admin));
    const cancelledFriday = await cancelJob(admin, await publishJob(admin, friday));
    const openFriday = await publishJob(admin, friday);
    const openThursday = await publishJob(admin);

    expect(await readIdPages(admin, '/jobs')).toEqual([
      [openThursday.id, openFriday.id],
      [filled.id, cancelledFriday.id],
      [cancelledThursday.id],
    ]);
  });

  it('are counted by state', async () => {
    const { admin } = await createApplication('confirmed');
    await publishJob(admin);

    const { stateCounts } = await readBody(admin.api.get('/jobs?limit=1'));

    expect(stateCounts).toEqual({ open: 1, filled: 1, completed: 0, cancelled: 0 });
  });

  it("leave out another organisation's", async () => {
    await publishJob(await createAdmin());

    expect(await listJobs(await createAdmin())).toEqual([]);
  });
});

describe("a job's applicants", () => {
  async function createMixedApplicants() {
    const { admin, job, application: invited } = await createApplication('invited');
    const applied = await applyForJob(await createTeacher(), job);
    const teacher = await createTeacher();
    const accepted = await runAction(teacher, await inviteTeacher(admin, job, teacher), 'accept');
    return { admin, job, invited, applied, accepted };
  }

  it('are paged with those nearest to a booking first', async () => {
    const { admin, job, invited, applied, accepted } = await createMixedApplicants();

    const pages = await readIdPages(admin, `/jobs/${job.id}/applications`);

    expect(pages).toEqual([[accepted.id, applied.id], [invited.id]]);
  });

  it("are summarised for the job's card", async () => {
    const { admin, accepted } = await createMixedApplicants();

    expect(await listJobs(admin)).toMatchObject([
      { adminView: { invitedCount: 1, applicantCount: 2, nextApplicant: { id: accepted.id } } },
    ]);
  });
});

describe('a provider', () => {
  async function readJobResponses(admin, job) {
    const paths = ['', `/${job.id}`, `/${job.id}/shortlist`, `/${job.id}/applications`];
    const bodies = await Promise.all(paths.map((path) => readBody(admin.api.get(`/jobs${path}`))));
    return JSON.stringify(bodies);
  }

  it.each(['invited', 'confirmed'])(
    'never receives the home, email or documents of a teacher who is %s',
    async (state) => {
      const { admin, teacher, job } = await createApplication(state);

      const text = await readJobResponses(admin, job);

      expect(text).toContain(teacher.displayName);
      expect(text).not.toMatch(/"lat"|Ponsonby|@example\.com|"file/);
    },
  );

  it('does not receive the phone number of an applicant', async () => {
    const { admin, teacher, job } = await createApplication('accepted');

    expect(await readJobResponses(admin, job)).not.toContain(teacher.phone);
  });

  it('receives the phone number of the booked teacher', async () => {
    const { admin, teacher, job } = await createApplication('confirmed');

    const { adminView } = await getJob(admin, job);

    expect(adminView.bookings).toMatchObject([{ teacherId: teacher.id, phone: teacher.phone }]);
  });

  it('loses the phone number of a teacher who withdraws mid-shift', async () => {
    const { admin, teacher, job, application } = await createApplication('confirmed');
    server.clock.advanceTime({ hours: 4 });

    await runAction(teacher, application, 'withdraw');

    expect(await readJobResponses(admin, job)).not.toContain(teacher.phone);
  });
});

describe('a teacher', () => {
  const organisation = { arrivalInstructions: 'Use the side gate' };

  it('loses the contact and arrival instructions when the job ends', async () => {
    const admin = await createAdmin();
    const teacher = await createTeacher();
    const job = await publishJob(admin);
    await bookTeacher(admin, job, teacher);
    server.clock.advanceTime({ days: 1 });

    const { teacherView } = await getJob(teacher, job);

    expect(teacherView.contact).toBeNull();
  });

  it('receives the contact and arrival instructions once booked', async () => {
    const admin = await createAdmin({ organisation });
    const teacher = await createTeacher();
    const job = await publishJob(admin);

    await bookTeacher(admin, job, teacher);

    const { teacherView } = await getJob(teacher, job);
    expect(teacherView.contact).toMatchObject({ phone: admin.phone, ...organisation });
  });

  it('receives neither as an applicant', async () => {
    const admin = await createAdmin({ organisation });
    const teacher = await createTeacher();
    const job = await publishJob(admin);

    await applyForJob(teacher, job);

    expect(JSON.stringify(await getJob(teacher, job))).not.toMatch(/\+64|side gate/);
  });

  it('learns nothing about the teacher who was booked instead', async () => {
    const { admin, teacher, job } = await createApplication('applied');
    const bookedTeacher = await createTeacher();

    await bookTeacher(admin, job, bookedTeacher);

    expect(JSON.stringify(await getJob(teacher, job))).not.toContain(bookedTeacher.id);
  });
});

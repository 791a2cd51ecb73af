import { describe, expect, it } from 'vitest';

import { readBody } from '../support/api-client.js';
import { createApplication } from '../support/applications.js';
import { publishJob } from '../support/jobs.js';
import { createAdmin, createColleague, createNewUser } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { removeMember } from '../support/team.js';

setUpServer();

const exportData = (user) => readBody(user.api.get('/me/export'));

describe('exporting personal data', () => {
  it("includes a teacher's profile and booking", async () => {
    const { teacher, job } = await createApplication('confirmed');

    const data = await exportData(teacher);

    expect(data).toMatchObject({
      profile: { email: teacher.email },
      applications: [{ jobId: job.id, state: 'confirmed' }],
      shifts: [{ jobId: job.id }],
    });
  });

  it('includes the jobs that an admin posted', async () => {
    const { admin, job } = await createApplication('confirmed', { notes: 'Bring a hat.' });

    const { postedJobs } = await exportData(admin);

    expect(postedJobs).toMatchObject([{ id: job.id, notes: 'Bring a hat.' }]);
  });

  it("omits the current notes of a removed admin's job", async () => {
    const admin = await createAdmin();
    const colleague = await createColleague(admin);
    const job = await publishJob(admin);
    await removeMember(colleague, admin);
    await readBody(colleague.api.patch(`/jobs/${job.id}`).send({ notes: 'Door code 4821' }));

    const { postedJobs } = await exportData(admin);

    expect(postedJobs).toMatchObject([{ id: job.id, notes: null }]);
  });

  it("omits the booked teacher from an admin's export", async () => {
    const { admin, teacher } = await createApplication('confirmed');

    const data = await exportData(admin);

    expect(JSON.stringify(data)).not.toContain(teacher.id);
  });

  it("gives a user without a role nobody else's records", async () => {
    await createApplication('confirmed');

    const { profile, ...sections } = await exportData(await createNewUser());

    expect(Object.values(sections).flat()).toEqual([]);
  });
});

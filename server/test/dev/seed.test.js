import { describe, expect, it } from 'vitest';

import { PROVIDERS, TEACHERS } from '../../dev/seed/demo-people.js';
import { seedDemoIfEmpty } from '../../dev/seed/seed-demo.js';
import { createLogger } from '../../src/common/logger.js';
import { countStatuses, readItems } from '../support/api-client.js';
import { signInByEmail } from '../support/onboarding.js';
import { createVerifier } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { server } from '../support/test-server.js';
import { listPeople } from '../support/verification.js';

setUpServer();

const seedDemo = () =>
  seedDemoIfEmpty(server.settings, createLogger('silent'), server.clock.getCurrentTime());

describe('the demo seed', { timeout: 60_000 }, () => {
  it('gives a verified teacher two documents that a verifier can open', async () => {
    await seedDemo();
    const verifier = await createVerifier();
    const { checks } = await signInByEmail(TEACHERS[0].email);
    const fileIds = checks.map(({ fileId }) => fileId).filter(Boolean);

    const statusCounts = await countStatuses(fileIds.map((id) => verifier.api.get(`/files/${id}`)));

    expect(statusCounts).toEqual({ 200: 2 });
  });

  it("leaves the README's teacher with no invitation from the README's provider", async () => {
    await seedDemo();
    const teacher = await signInByEmail(TEACHERS[0].email);

    const jobs = await readItems(teacher.api.get('/jobs'));

    const applications = jobs
      .filter(({ organisation }) => organisation.name === PROVIDERS[0].organisation.name)
      .map(({ teacherView }) => teacherView.application);
    expect(applications).toEqual([null, null]);
  });

  it('adds nobody to a database that has a user', async () => {
    const verifier = await createVerifier();

    await seedDemo();

    expect(await listPeople(verifier)).toEqual([]);
  });
});

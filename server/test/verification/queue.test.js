import { beforeEach, describe, expect, it } from 'vitest';

import { readBody } from '../support/api-client.js';
import { onboardTeacher, updateProfile } from '../support/onboarding.js';
import { createAdmin, createNewUser, createTeacher, createVerifier } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { server } from '../support/test-server.js';
import { listPeople, recordCheck } from '../support/verification.js';

setUpServer();

let verifier;

beforeEach(async () => {
  verifier = await createVerifier();
});

async function listNames(query) {
  const people = await listPeople(verifier, query);
  return people.map(({ displayName }) => displayName);
}

describe('the waiting queue', () => {
  it('lists the longest wait first', async () => {
    await createTeacher({ displayName: 'Zoe', status: 'pending' });
    server.clock.advanceTime({ hours: 1 });
    await createAdmin({ displayName: 'Anna', status: 'pending' });

    expect(await listNames({ queue: 'waiting' })).toEqual(['Zoe', 'Anna']);
  });

  it('omits a user who has not submitted a profile', async () => {
    await createNewUser();

    expect(await listNames({ queue: 'waiting' })).toEqual([]);
  });

  it("gives each person's progress", async () => {
    await recordCheck(verifier, await onboardTeacher(), 'id');

    const people = await listPeople(verifier, { queue: 'waiting' });

    expect(people).toMatchObject([{ passedCheckCount: 1, checkCount: 3 }]);
  });
});

describe('the queue counts', () => {
  it('count the people in each queue', async () => {
    await createNewUser();
    await createTeacher({ status: 'pending' });
    await createAdmin({ status: 'pending' });
    await createTeacher({ policeVetDate: '2023-06-01' });
    await updateProfile(await createTeacher(), { displayName: 'Mere Ngata' });

    const counts = await readBody(verifier.api.get('/verification/counts'));

    expect(counts).toEqual({ waiting: 2, renewals: 1, changes: 1 });
  });
});

describe('the people list', () => {
  it('sorts by name, ignoring case and macrons', async () => {
    for (const displayName of ['Zoe', 'ben', 'Āwhina']) {
      await createTeacher({ displayName });
    }

    expect(await listNames({})).toEqual(['Āwhina', 'ben', 'Zoe']);
  });

  it('filters by status', async () => {
    await createTeacher({ displayName: 'Anna' });
    await createTeacher({ displayName: 'Zoe', status: 'suspended' });

    expect(await listNames({ status: 'suspended' })).toEqual(['Zoe']);
  });

  it.each(['MANIA', 'obrien', "o'brien  mānia", 'kaiako@'])(
    'finds a person by "%s"',
    async (query) => {
      await createTeacher({ displayName: 'Mānia O’Brien', email: 'kaiako@example.com' });
      await createTeacher({ displayName: 'Zoe' });

      expect(await listNames({ query })).toEqual(['Mānia O’Brien']);
    },
  );

  it.each(['%', '_', '\\'])('searches for "%s" literally', async (query) => {
    await createTeacher();

    expect(await listNames({ query })).toEqual([]);
  });
});

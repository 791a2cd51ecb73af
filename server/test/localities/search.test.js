import { describe, expect, it } from 'vitest';

import { readBody, readItems } from '../support/api-client.js';
import { createNewUser, GREY_LYNN } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';

setUpServer();

async function listLocalities(parameters) {
  const user = await createNewUser();
  return readItems(user.api.get('/localities').query(parameters));
}

describe('searching the bundled suburb list', () => {
  it.each([
    ['GREY  lynn ', 'Grey Lynn'],
    ['greylynn', 'Grey Lynn'],
    ['Ōtāhuhu', 'Otahuhu'],
    ['Mt. Eden', 'Mount Eden'],
    ['St Mary’s Bay', 'Saint Marys Bay'],
    ['Pt Chev', 'Point Chevalier'],
    ['Pt Chalmers', 'Port Chalmers'],
    ['Ponsonby, Auckland 1011, New Zealand', 'Ponsonby'],
  ])('reads "%s" as the name %s', async (query, expectedName) => {
    const [first] = await listLocalities({ query });

    expect(first).toMatchObject({ name: expectedName, match: 'name' });
  });

  it.each([
    ['Ponsomby', 'Ponsonby'],
    ['Remeura', 'Remuera'],
    ['Takapna, Aukland', 'Takapuna'],
  ])('offers a similar name for the typing error "%s"', async (query, expectedName) => {
    const [first] = await listLocalities({ query });

    expect(first).toMatchObject({ name: expectedName, match: 'similar' });
  });

  it.each([
    ['Avondale, Auckland', 'Auckland'],
    ['Avondale, Christchurch', 'Canterbury'],
    ['avondale christchurch', 'Canterbury'],
  ])('takes the town in "%s" to choose between same-named suburbs', async (query, region) => {
    const [first] = await listLocalities({ query });

    expect(first).toMatchObject({ name: 'Avondale', region });
  });

  it('lists each of the same-named suburbs when no town is given', async () => {
    const localities = await listLocalities({ query: 'Avondale' });

    expect(localities.map(({ region }) => region).sort()).toEqual(['Auckland', 'Canterbury']);
  });

  it('offers the town, marked as nearby, for a suburb that is not listed', async () => {
    const [first] = await listLocalities({ query: 'Flat Bush, Auckland' });

    expect(first).toMatchObject({ name: 'Auckland', match: 'nearby' });
  });

  it('offers a listed locality that lies outside its postal town', async () => {
    const [first] = await listLocalities({ query: 'Twizel, Timaru' });

    expect(first).toMatchObject({ name: 'Twizel', match: 'similar' });
  });

  it("does not take a region's name for a suburb elsewhere", async () => {
    const localities = await listLocalities({ query: 'Waiharara, Northland' });

    expect(localities.map(({ region }) => region)).not.toContain('Wellington');
  });

  it.each(['', ' , ', 'Xqzxqz'])('finds nothing for "%s"', async (query) => {
    expect(await listLocalities({ query })).toEqual([]);
  });

  it('continues from nextCursor', async () => {
    const user = await createNewUser();
    const [, second] = await listLocalities({ query: 'wai' });
    const { nextCursor } = await readBody(user.api.get('/localities?query=wai&limit=1'));

    const localities = await listLocalities({ query: 'wai', limit: 1, cursor: nextCursor });

    expect(localities).toEqual([second]);
  });
});

describe('finding the nearest suburb', () => {
  it('lists the nearest first', async () => {
    const [first] = await listLocalities(GREY_LYNN);

    expect(first).toMatchObject({ name: 'Grey Lynn', region: 'Auckland' });
  });

  it('covers the Chatham Islands', async () => {
    const [first] = await listLocalities({ lat: -43.95, lng: -176.56 });

    expect(first.region).toBe('Chatham Islands');
  });

  it('refuses a point outside New Zealand', async () => {
    const user = await createNewUser();

    const response = await user.api.get('/localities?lat=-33.87&lng=151.21');

    expect(response.body).toMatchObject({ statusCode: 422, code: 'outside_new_zealand' });
  });

  it('refuses a latitude without a longitude', async () => {
    const user = await createNewUser();

    const response = await user.api.get('/localities?lat=-36.86');

    expect(response.body).toMatchObject({ statusCode: 422, code: 'validation_failed' });
  });
});

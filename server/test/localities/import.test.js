import { describe, expect, it } from 'vitest';

import { Database } from '../../src/database/database.js';
import { importLocalities } from '../../src/localities/import-localities.js';
import { parseLocalitiesCsv } from '../../src/localities/parse-localities-csv.js';
import { readItems } from '../support/api-client.js';
import { createNewUser } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { server } from '../support/test-server.js';

setUpServer();

// The suburbs are invented.
const HEADER = 'name,ascii_name,alternate_names,city,district,region,latitude,longitude,population';
const ROW =
  "Kākā Heights,Kaka Heights,Mt Kaka|Parrot Hill,Napier,Napier City,Hawke's Bay,-39.5,176.9,1200";
const EXPECTED_LOCALITY = {
  name: 'Kākā Heights',
  alternateNames: ['Mt Kaka', 'Parrot Hill'],
  city: 'Napier',
  district: 'Napier City',
  region: 'Hawke’s Bay',
  lat: -39.5,
  lng: 176.9,
  population: 1200,
};

const createCsv = (...rows) => Buffer.from([HEADER, ...rows].join('\n'));
const importRows = (...rows) => importLocalities(server.app.get(Database), createCsv(...rows));

async function searchNames(query) {
  const user = await createNewUser();
  const localities = await readItems(user.api.get('/localities').query({ query }));
  return localities.map(({ name }) => name);
}

describe('parsing a suburb list', () => {
  const cleanCsv = `${HEADER}\n${ROW}\n`;

  it.each([
    ['no changes', cleanCsv],
    ['a byte order mark and CRLF', `\uFEFF${cleanCsv.replaceAll('\n', '\r\n')}`],
    ['semicolons and decimal commas', cleanCsv.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', cleanCsv.replaceAll(',', '\t')],
    ['a title and empty rows', `Suburbs\n\n${HEADER}\n,,,,,,,,\n${ROW}\n\n`],
    ['capitalised headings with spaces', `${HEADER.toUpperCase().replaceAll('_', ' ')}\n${ROW}`],
    ['a thousands separator', cleanCsv.replace('1200', '"1,200"')],
    ["Stats NZ's region name", cleanCsv.replace("Hawke's Bay", "Hawke's Bay Region")],
    ['decomposed macrons', cleanCsv.normalize('NFD')],
  ])('reads a file with %s', (_variant, csv) => {
    expect(parseLocalitiesCsv(Buffer.from(csv))).toEqual([EXPECTED_LOCALITY]);
  });

  it('converts a Chatham Islands longitude above 180', () => {
    const [locality] = parseLocalitiesCsv(createCsv('Weka Bay,,,,,Chatham Islands,-43.9,183.5,'));

    expect(locality.lng).toBe(-176.5);
  });

  it.each([
    [ROW.replace('-39.5', 'south'), 'Line 3 (Kākā Heights): latitude is "south"'],
    [
      ROW.replace('-39.5', '39.5'),
      'Line 3 (Kākā Heights): latitude 39.5, longitude 176.9 is outside',
    ],
    [ROW.replace("Hawke's Bay", 'Mordor'), 'Line 3 (Kākā Heights): region is "Mordor"'],
    [ROW.replace('1200', '1,200'), 'Line 3: 10 cells, but the header has 9'],
  ])('names the bad row in %s', (badRow, expectedMessage) => {
    expect(() => parseLocalitiesCsv(createCsv(ROW, badRow))).toThrow(expectedMessage);
  });

  it('refuses a file without rows', () => {
    expect(() => parseLocalitiesCsv(createCsv())).toThrow('no rows');
  });

  it('refuses a file that lacks a required column', () => {
    expect(() => parseLocalitiesCsv(Buffer.from('name,region\nA,Otago'))).toThrow('No header row');
  });

  it('refuses a file that is not UTF-8', () => {
    expect(() => parseLocalitiesCsv(Buffer.from(`\uFEFF${cleanCsv}`, 'utf16le'))).toThrow(
      'not UTF-8',
    );
  });
});

describe('importing a suburb list', () => {
  it('replaces the list that a running server searches', async () => {
    await importRows(ROW);
    await searchNames('Kaka');

    await importRows(ROW.replace('Kākā Heights', 'Kākā Valley'));

    expect(await searchNames('Kaka')).toEqual(['Kākā Valley']);
  });

  it('changes nothing when a row is bad', async () => {
    await importRows(ROW);

    await expect(
      importRows(ROW.replace('Kākā Heights', 'Kākā Valley'), 'Nowhere'),
    ).rejects.toThrow();

    expect(await searchNames('Kaka')).toEqual(['Kākā Heights']);
  });

  it("ranks a name above a larger suburb's alias", async () => {
    await importRows(ROW, 'Mount Kākā,,,,,Otago,-45.5,170.1,10');

    expect(await searchNames('Mt Kaka')).toEqual(['Mount Kākā', 'Kākā Heights']);
  });
});

import { isUtf8 } from 'node:buffer';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { createLineSchema } from '../common/schemas.js';
import { findRegionName, REGIONS } from './regions.js';
import { splitWords } from './search-keys.js';
import { isInNewZealand } from './service-area.js';

const REQUIRED_COLUMNS = ['name', 'region', 'latitude', 'longitude'];
const DELIMITERS = [',', ';', '\t'];

const getColumnName = (heading) => splitWords(heading).join('_');

const optionalTextSchema = createLineSchema(100)
  .optional()
  .transform((text) => text || null);

// No coordinate reaches 1,000, so a comma can only be a decimal mark.
const coordinateSchema = z
  .string()
  .overwrite((text) => text.replace('−', '-').replace(',', '.'))
  .regex(/^[-+]?\d+(\.\d+)?(E[-+]\d+)?$/i, 'expected decimal degrees, such as -36.85')
  .transform(Number);

const rowSchema = z.object({
  name: createLineSchema(100).min(1, 'expected a name'),
  alternate_names: createLineSchema(2000)
    .prefault('')
    .transform((text) =>
      text
        .split('|')
        .map((name) => name.trim())
        .filter(Boolean),
    ),
  city: optionalTextSchema,
  district: optionalTextSchema,
  region: z
    .string()
    .refine(findRegionName, `expected one of ${REGIONS.map(({ name }) => name).join(', ')}`)
    .transform(findRegionName),
  latitude: coordinateSchema,
  // LINZ gives the Chatham Islands longitudes above 180.
  longitude: coordinateSchema.transform((degrees) => (degrees > 180 ? degrees - 360 : degrees)),
  population: z
    .string()
    .overwrite((text) => text.replace(/[.,]0{1,2}$/, ''))
    .regex(/^(\d*|\d{1,3}([\s,.'’]\d{3})+)$/, 'expected a whole number')
    .prefault('')
    .transform((text) => (text ? Number(text.replace(/\D/g, '')) : null))
    .pipe(z.int32('expected a smaller number').nullable()),
});

/** The header is the first line that names every required column. A title may stand above it. */
function findHeader(lines) {
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const columns = line.split(delimiter).map(getColumnName);
      if (REQUIRED_COLUMNS.every((name) => columns.includes(name))) {
        return { lineNumber: index + 1, delimiter, columns };
      }
    }
  }
  throw new Error(`No header row has the columns ${REQUIRED_COLUMNS.join(', ')}`);
}

function parseRow(cells, columns, lineNumber) {
  if (cells.slice(columns.length).some(Boolean)) {
    throw new Error(
      `Line ${lineNumber}: ${cells.length} cells, but the header has ${columns.length}`,
    );
  }
  const row = Object.fromEntries(columns.map((name, index) => [name, cells[index]?.trim() ?? '']));
  const { data, error } = rowSchema.safeParse(row);
  const prefix = `Line ${lineNumber} (${row.name})`;
  if (error) {
    const [{ path, message }] = error.issues;
    throw new Error(`${prefix}: ${path[0]} is "${row[path[0]]}"; ${message}`);
  }
  const { alternate_names: alternateNames, latitude: lat, longitude: lng, ...locality } = data;
  if (!isInNewZealand({ lat, lng })) {
    throw new Error(`${prefix}: latitude ${lat}, longitude ${lng} is outside New Zealand`);
  }
  return { ...locality, alternateNames, lat, lng };
}

/** Returns the rows of a suburb list, or throws an error that names the first bad one. */
export function parseLocalitiesCsv(content) {
  if (!isUtf8(content)) {
    throw new Error('The file is not UTF-8, which macrons need. Save it as "CSV UTF-8".');
  }
  const lines = new TextDecoder().decode(content).split(/\r\n|\r|\n/);
  const { lineNumber, delimiter, columns } = findHeader(lines);
  const records = parse(lines.join('\n'), {
    delimiter,
    from_line: lineNumber + 1,
    info: true,
    trim: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
  });
  if (records.length === 0) {
    throw new Error('The file has no rows below its header');
  }
  return records.map(({ record, info }) => parseRow(record, columns, info.lines));
}

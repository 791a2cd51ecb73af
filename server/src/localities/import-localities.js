import { LocalitiesRepository } from './localities.repository.js';
import { parseLocalitiesCsv } from './parse-localities-csv.js';

/** Replaces the suburb list with the CSV in `content`, and returns its row count. */
export async function importLocalities(database, content) {
  const localities = parseLocalitiesCsv(content);
  await new LocalitiesRepository(database).replaceLocalities(localities);
  return localities.length;
}

import { sql } from 'drizzle-orm';

import { Keyset } from '../database/keyset.js';
import { users } from '../database/tables/index.js';

export const byName = new Keyset('asc', [sql`fold_text(${users.displayName})`, users.id]);

import { and, asc, desc, sql } from 'drizzle-orm';
import { z } from 'zod';

import { FieldError } from '../common/api-error.js';
import { getSqlState } from '../common/database-errors.js';

const DATA_EXCEPTION_CLASS = '22';

const createCursorError = () =>
  new FieldError('cursor', 'cursor is not a nextCursor value of this list');

const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

function decodeCursor(cursor, valueCount) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.array(z.string()).length(valueCount).parse(values);
  } catch {
    throw createCursorError();
  }
}

/** Keyset pagination over `expressions`, which must be non-null and together unique. */
export class Keyset {
  constructor(direction, expressions) {
    this.isAscending = direction === 'asc';
    this.expressions = expressions;
  }

  /** The query given to `fetchPage` must select this as `sortKey`. */
  get sortKey() {
    const values = this.expressions.map((expression) => sql`(${expression})::text`);
    return sql`array[${sql.join(values, sql`, `)}]`;
  }

  async fetchPage(query, condition, { cursor, limit }) {
    const rows = await query
      .where(and(condition, cursor ? this.#isAfter(cursor) : undefined))
      .orderBy(...this.expressions.map(this.isAscending ? asc : desc))
      .limit(limit + 1)
      .catch((error) => {
        // PostgreSQL casts the cursor's values, and so is the one to find them malformed.
        const isCursorInvalid = cursor && getSqlState(error)?.startsWith(DATA_EXCEPTION_CLASS);
        throw isCursorInvalid ? createCursorError() : error;
      });
    const items = rows.slice(0, limit);
    return { items, nextCursor: rows.length > limit ? encodeCursor(items.at(-1).sortKey) : null };
  }

  #isAfter(cursor) {
    const values = decodeCursor(cursor, this.expressions.length);
    return this.isAscending
      ? sql`${this.expressions} > ${values}`
      : sql`${this.expressions} < ${values}`;
  }
}

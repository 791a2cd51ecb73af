import { millisecondsInDay } from 'date-fns/constants';

import { RateLimitError } from './api-error.js';

export const getDailyWindowStart = (now) => new Date(now.getTime() - millisecondsInDay);

/** `usage` describes the rows created since `getDailyWindowStart(now)`. */
export function assertWithinDailyLimit({ code, limit }, usage, now) {
  if (usage.rowCount >= limit) {
    throw new RateLimitError(
      code,
      `The limit of ${limit} in 24 hours is reached`,
      usage.oldestCreatedAt - getDailyWindowStart(now),
    );
  }
}

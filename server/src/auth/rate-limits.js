import { minutes, normalizeIp } from '@nestjs/throttler';

import { AuthController } from './auth.controller.js';

const CALLS_PER_USER = 600;
// High enough for a school whose staff share one address.
const SIGN_IN_CALLS_PER_IP_ADDRESS = 120;

const isAuthenticated = (context) => Boolean(context.switchToHttp().getRequest().account);

/** One counter for all of a user's calls, and one for all of an IP address's sign-in calls. */
export const throttlerOptions = {
  errorMessage: 'The limit of calls per minute is reached',
  throttlers: [
    {
      ttl: minutes(1),
      limit: (context) =>
        isAuthenticated(context) ? CALLS_PER_USER : SIGN_IN_CALLS_PER_IP_ADDRESS,
    },
  ],
  skipIf: (context) => !isAuthenticated(context) && context.getClass() !== AuthController,
  getTracker: (request) => request.account?.id ?? normalizeIp(request.ip),
  generateKey: (_context, tracker) => tracker,
};

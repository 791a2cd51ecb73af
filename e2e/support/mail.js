import { expect } from '@playwright/test';

import { server } from './server.js';

export const listEmailSubjects = ({ email }) =>
  server.mailCatcher.listMessagesTo(email).map(({ subject }) => subject);

/** Waits until `user` has an email whose subject contains `subjectText`. */
export const expectEmail = (user, subjectText) =>
  expect.poll(() => listEmailSubjects(user)).toContainEqual(expect.stringContaining(subjectText));

import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createApiClient, readBody } from '../support/api-client.js';
import {
  createBookedJob,
  createMatchedJob,
  findEmail,
  getDeliveryStatuses,
} from '../support/deliveries.js';
import { inviteTeacher, publishJob } from '../support/jobs.js';
import { createTeacher } from '../support/people.js';
import { setUpServer } from '../support/set-up-server.js';
import { runQueuedTasks } from '../support/tasks.js';
import { server } from '../support/test-server.js';

setUpServer();

const findHeader = (message, name) => message.headerLines.find(({ key }) => key === name)?.line;

async function receiveNewJobEmail() {
  const { admin, teacher, job } = await createMatchedJob();
  await runQueuedTasks();
  const message = findEmail(teacher, 'New job');
  const [, unsubscribePath] = findHeader(message, 'list-unsubscribe').match(
    /<https:\/\/fantail\.example\.com(.+)>/,
  );
  return { admin, teacher, job, message, unsubscribePath };
}

const postOneClick = (path) =>
  createApiClient().post(path).type('form').send('List-Unsubscribe=One-Click');

describe('unsubscribing', () => {
  it('is offered as one click in a new job email', async () => {
    const { message } = await receiveNewJobEmail();

    expect(findHeader(message, 'list-unsubscribe-post')).toBe(
      'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    );
  });

  it('is not offered in a booking email', async () => {
    const { teacher } = await createBookedJob();

    await runQueuedTasks();

    expect(findHeader(findEmail(teacher, 'booked'), 'list-unsubscribe')).toBeUndefined();
  });

  it('stops new job emails', async () => {
    const { admin, teacher, unsubscribePath } = await receiveNewJobEmail();

    await postOneClick(unsubscribePath).expect(200);

    await publishJob(admin);
    await runQueuedTasks();
    expect(await getDeliveryStatuses(teacher, 'new_job')).toEqual({ push: 'sent' });
  });

  it('stops the fallback email too', async () => {
    const { admin, teacher, unsubscribePath } = await receiveNewJobEmail();
    server.pushGateway.shouldFail = true;

    await postOneClick(unsubscribePath);

    await publishJob(admin);
    await runQueuedTasks();
    expect(await getDeliveryStatuses(teacher, 'new_job')).toEqual({ push: 'failed' });
  });

  it('leaves invitation emails on', async () => {
    const { admin, teacher, job, unsubscribePath } = await receiveNewJobEmail();

    await postOneClick(unsubscribePath);

    await inviteTeacher(admin, job, teacher);
    await runQueuedTasks();
    expect(await getDeliveryStatuses(teacher, 'invited')).toMatchObject({ email: 'sent' });
  });

  it('does not happen when the link is only opened', async () => {
    const { teacher, unsubscribePath } = await receiveNewJobEmail();

    await createApiClient().get(unsubscribePath).expect(200);

    expect(await readBody(teacher.api.get('/me'))).toMatchObject({ notifyNewJobEmail: true });
  });

  it('is offered as a form on the page that the link opens', async () => {
    const { unsubscribePath } = await receiveNewJobEmail();

    const { text } = await createApiClient().get(unsubscribePath);

    expect(text).toContain(
      `<form method="post" action="https://fantail.example.com${unsubscribePath}"`,
    );
  });

  it('refuses a token that was made for another user', async () => {
    const { teacher, unsubscribePath } = await receiveNewJobEmail();
    const otherTeacher = await createTeacher();

    const response = await postOneClick(unsubscribePath.replace(teacher.id, otherTeacher.id));

    expect(response.status).toBe(422);
  });
});

describe('a link page', () => {
  const jobId = randomUUID();
  const links = [
    ['the app', '/open', 'fantail://'],
    ['a job', `/open/jobs/${jobId}`, `fantail://jobs/${jobId}`],
  ];

  it.each(links)('redirects to %s', async (_target, path, expectedUrl) => {
    const { headers } = await createApiClient().get(path);

    expect(headers.refresh).toBe(`0; url=${expectedUrl}`);
  });

  it.each(links)('has a button that opens %s', async (_target, path, expectedUrl) => {
    const { text } = await createApiClient()
      .get(path)
      .expect('Content-Type', /text\/html/);

    expect(text).toContain(`href="${expectedUrl}"`);
  });

  it('refuses a malformed job id', async () => {
    const response = await createApiClient().get('/open/jobs/not-an-id');

    expect(response.clientError).toBe(true);
  });
});

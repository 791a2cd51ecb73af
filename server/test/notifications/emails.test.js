import { describe, expect, it } from 'vitest';

import { Database } from '../../src/database/database.js';
import { ACCOUNT_TEMPLATES } from '../../src/notifications/account-templates.js';
import { composeEmail, TEMPLATES } from '../../src/notifications/compose-message.js';
import { EmailLinks } from '../../src/notifications/email-links.js';
import { MailService } from '../../src/mail/mail.service.js';
import { NotificationContextRepository } from '../../src/notifications/notification-context.repository.js';
import { NotificationsService } from '../../src/notifications/notifications.service.js';
import { createApiClient } from '../support/api-client.js';
import { runAction } from '../support/applications.js';
import { createBookedJob, createMatchedJob, findEmail } from '../support/deliveries.js';
import { applyForJob, cancelJob, publishJob } from '../support/jobs.js';
import { createAdmin, createTeacher } from '../support/people.js';
import { createJobWithQuestion, updateQuestion } from '../support/questions.js';
import { setUpServer } from '../support/set-up-server.js';
import { runQueuedTasks } from '../support/tasks.js';
import { server } from '../support/test-server.js';

setUpServer();

describe("an email's subject", () => {
  it('gives the provider, day and hours', async () => {
    const { teacher } = await createBookedJob();

    await runQueuedTasks();

    expect(findEmail(teacher, 'booked').subject).toBe(
      'You’re booked: Little Kōwhai Early Learning, Thu 4 Feb, 7:30 am – 3:30 pm',
    );
  });

  it('gives the first and last days of a longer job', async () => {
    const { teacher } = await createMatchedJob({}, { endDate: '2027-02-09' });

    await runQueuedTasks();

    expect(findEmail(teacher, 'New job').subject).toContain('Thu 4 Feb to Tue 9 Feb, 7:30 am');
  });

  it('leaves out the days already worked', async () => {
    const { admin, teacher, job } = await createBookedJob({}, { endDate: '2027-02-09' });
    server.clock.advanceTime({ days: 1 });
    await cancelJob(admin, job);

    await runQueuedTasks();

    expect(findEmail(teacher, 'cancelled').subject).toContain(', Fri 5 Feb to Tue 9 Feb, ');
  });
});

describe.each(['text', 'html'])("an email's %s part", (part) => {
  it('links to the job over https', async () => {
    const { teacher, job } = await createBookedJob();

    await runQueuedTasks();

    expect(findEmail(teacher, 'booked')[part]).toContain(
      `https://fantail.example.com/open/jobs/${job.id}`,
    );
  });

  it('gives the suburb, age group and rate', async () => {
    const { teacher } = await createMatchedJob({}, { hourlyRateCents: 3650 });

    await runQueuedTasks();

    expect(findEmail(teacher, 'New job')[part]).toContain('Grey Lynn · Under 2s · $36.50 an hour');
  });

  it('quotes the reason for a withdrawal', async () => {
    const { admin, teacher, application } = await createBookedJob();
    await runAction(teacher, application, 'withdraw', { reason: 'Woke up sick' });

    await runQueuedTasks();

    expect(findEmail(admin, 'no longer booked')[part]).toContain('Woke up sick');
  });
});

describe('the brand mark in an email', () => {
  it('is served to any origin', async () => {
    const { teacher } = await createBookedJob();
    await runQueuedTasks();
    const [, imageUrl] = findEmail(teacher, 'booked').html.match(/<img src="([^"]+)"/);

    const { headers } = await createApiClient().get(new URL(imageUrl).pathname);

    expect(headers['content-type']).toBe('image/png');
    expect(headers).not.toHaveProperty('cross-origin-resource-policy');
  });
});

describe("users' text in an email", () => {
  async function emailAnswer(answer) {
    const { admin, teacher, question } = await createJobWithQuestion();
    await updateQuestion(admin, question, { answer });
    await runQueuedTasks();
    return findEmail(teacher, 'answered');
  }

  async function emailJobFrom(name) {
    const teacher = await createTeacher();
    await publishJob(await createAdmin({ organisation: { name } }));
    await runQueuedTasks();
    return findEmail(teacher, 'New job');
  }

  it('is escaped in the HTML part, with its line breaks kept', async () => {
    const { html } = await emailAnswer('<a href="x">Yes</a> & tea\nBring a hat');

    expect(html).toContain('&lt;a href=&quot;x&quot;&gt;Yes&lt;/a&gt; &amp; tea<br>Bring a hat');
  });

  it('is unchanged in the text part', async () => {
    const { text } = await emailAnswer('<b>Yes</b> & tea\nBring a hat');

    expect(text).toContain('You asked: Is lunch provided?\nAnswer: <b>Yes</b> & tea\nBring a hat');
  });

  it("is escaped in the provider's name", async () => {
    const { html } = await emailJobFrom('<u>Tūī</u> & Co');

    expect(html).toContain('&lt;u&gt;Tūī&lt;/u&gt; &amp; Co');
    expect(html).not.toContain('<u>');
  });

  it('keeps markup as text in the subject', async () => {
    const { subject } = await emailJobFrom('<u>Tūī</u> & Co');

    expect(subject).toContain(': <u>Tūī</u> & Co, Thu 4 Feb');
  });

  it('cannot start a header with a line break', async () => {
    const { subject, headers } = await emailJobFrom('Tūī Street\r\nReply-To: other@example.com');

    expect(subject).toContain('Tūī Street Reply-To: other@example.com');
    expect(headers.has('reply-to')).toBe(false);
  });
});

describe('every template', () => {
  /** Sends `template` whether or not it is still true, from the context that the database gives. */
  async function emailTemplate(template) {
    const { admin, teacher, job, question } = await createJobWithQuestion();
    await updateQuestion(admin, question, { answer: 'Yes' });
    const application = await applyForJob(teacher, job);
    const references =
      template in ACCOUNT_TEMPLATES
        ? {}
        : { jobId: job.id, applicationId: application.id, questionId: question.id };
    await server.app
      .get(Database)
      .runInTransaction(() =>
        server.app.get(NotificationsService).notifyUsers([teacher.id], template, references),
      );
    const { items } = await server.app
      .get(NotificationContextRepository)
      .listForUser(teacher.id, { limit: 1 });
    await server.app
      .get(MailService)
      .sendPooled(composeEmail(items[0], server.app.get(EmailLinks)));
    return server.mailCatcher.messages[0];
  }

  it.each(Object.keys(TEMPLATES))('renders %s with no missing value', async (template) => {
    const { subject, text, html } = await emailTemplate(template);

    expect(text).toContain(TEMPLATES[template].message);
    expect([subject, text, html].join()).not.toMatch(/undefined|null|false|NaN|\[object/);
  });
});

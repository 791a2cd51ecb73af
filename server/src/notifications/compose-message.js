import { formatDate, formatTime } from '../common/dates.js';
import { ACCOUNT_TEMPLATES } from './account-templates.js';
import { ADMIN_TEMPLATES, TEACHER_TEMPLATES } from './job-templates.js';

export const TEMPLATES = { ...TEACHER_TEMPLATES, ...ADMIN_TEMPLATES, ...ACCOUNT_TEMPLATES };

const currencyFormat = new Intl.NumberFormat('en-NZ', {
  style: 'currency',
  currency: 'NZD',
  trailingZeroDisplay: 'stripIfInteger',
});

const formatFirstAndLastDates = ({ job, firstWorkDate }) =>
  [...new Set([firstWorkDate, job.endDate])].map(formatDate);

function formatSchedule(context) {
  const { dailyStart, dailyEnd } = context.job;
  const days = formatFirstAndLastDates(context).join(' to ');
  return `${days}, ${formatTime(dailyStart)} – ${formatTime(dailyEnd)}`;
}

const preventWrapping = (text) => text.replaceAll(' ', '\u00A0');

/** "Thu 4 Feb at 7:30 am" or "Thu 4 Feb to Tue 9 Feb" */
function formatShortSchedule(context) {
  const [firstDate, lastDate] = formatFirstAndLastDates(context).map(preventWrapping);
  return lastDate
    ? `${firstDate} to ${lastDate}`
    : `${firstDate} ${preventWrapping(`at ${formatTime(context.job.dailyStart)}`)}`;
}

function getDefaultBody(context) {
  const { job, organisation, template } = context;
  if (!job) {
    return TEMPLATES[template].message;
  }
  // All of an admin's jobs have the same organisation.
  const jobName = template in ADMIN_TEMPLATES ? job.ageGroup : organisation.name;
  return `${jobName}, ${formatShortSchedule(context)}`;
}

/** The text of a push notification and of a row in Alerts. */
export function composeAlert(context) {
  const template = TEMPLATES[context.template];
  return {
    title: template.getTitle(context),
    body: template.getBody?.(context) ?? getDefaultBody(context),
  };
}

function composeJobCard(context) {
  const { job, organisation, firstWorkDate } = context;
  const rate = job.hourlyRateCents && `${currencyFormat.format(job.hourlyRateCents / 100)} an hour`;
  return {
    dateParts: formatDate(firstWorkDate).split(' '),
    title: organisation.name,
    lines: [
      formatSchedule(context),
      [organisation.localityName, job.ageGroup, rate].filter(Boolean).join(' · '),
    ],
  };
}

export function composeEmail(context, emailLinks) {
  const { job, kind, organisation, recipient } = context;
  const template = TEMPLATES[context.template];
  const title = template.getTitle(context);
  const unsubscribeUrl = kind === 'new_job' ? emailLinks.getUnsubscribeUrl(recipient.id) : null;

  return {
    to: recipient.email,
    subject: job ? `${title}: ${organisation.name}, ${formatSchedule(context)}` : title,
    headers: unsubscribeUrl && {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
    content: {
      heading: title,
      paragraphs: [template.message],
      details: template.getDetails?.(context),
      jobCard: job && composeJobCard(context),
      action: job
        ? { label: 'Open the job', url: emailLinks.getJobUrl(job.id) }
        : { label: 'Open Fantail', url: emailLinks.getAppUrl() },
      footerLink: unsubscribeUrl && { label: 'Stop new job emails', url: unsubscribeUrl },
    },
  };
}

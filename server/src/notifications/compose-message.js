import { formatDate, formatTime } from '../common/dates.js';
import { ACCOUNT_TEMPLATES } from './account-templates.js';
import { ADMIN_TEMPLATES, TEACHER_TEMPLATES } from './job-templates.js';

export const TEMPLATES = { ...TEACHER_TEMPLATES, ...ADMIN_TEMPLATES, ...ACCOUNT_TEMPLATES };

const currencyFormat = new Intl.NumberFormat('en-NZ', {
  style: 'currency',
  currency: 'NZD',
  trailingZeroDisplay: 'stripIfInteger',
});

function formatSchedule({ job, firstWorkDate }) {
  const days = [...new Set([firstWorkDate, job.endDate])].map(formatDate).join(' to ');
  return `${days}, ${formatTime(job.dailyStart)} – ${formatTime(job.dailyEnd)}`;
}

/** The text of a push notification and of a row in Alerts. */
export function composeAlert(context) {
  const template = TEMPLATES[context.template];
  return {
    title: template.getTitle(context),
    body: context.job
      ? `${context.organisation.name}, ${formatSchedule(context)}`
      : template.message,
  };
}

function listJobDetails(context) {
  const { job, organisation } = context;
  return [
    { label: 'Where', value: `${organisation.name}, ${organisation.localityName}` },
    { label: 'When', value: formatSchedule(context) },
    { label: 'Age group', value: job.ageGroup },
    job.hourlyRateCents && {
      label: 'Rate',
      value: `${currencyFormat.format(job.hourlyRateCents / 100)} an hour`,
    },
  ];
}

export function composeEmail(context, emailLinks) {
  const { job, kind, recipient } = context;
  const template = TEMPLATES[context.template];
  const { title, body } = composeAlert(context);
  const unsubscribeUrl = kind === 'new_job' ? emailLinks.getUnsubscribeUrl(recipient.id) : null;

  return {
    to: recipient.email,
    subject: job ? `${title}: ${body}` : title,
    headers: unsubscribeUrl && {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
    content: {
      heading: title,
      paragraphs: [template.message],
      details: [template.getQuote?.(context), ...(job ? listJobDetails(context) : [])].filter(
        Boolean,
      ),
      action: job
        ? { label: 'Open the job', url: emailLinks.getJobUrl(job.id) }
        : { label: 'Open Fantail', url: emailLinks.getAppUrl() },
      footerLink: unsubscribeUrl && { label: 'Stop new job emails', url: unsubscribeUrl },
    },
  };
}

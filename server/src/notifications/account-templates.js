const hasStatus =
  (status) =>
  ({ recipient }) =>
    recipient.status === status;

const defineVerificationTemplate = (title, message, isStillTrue) => ({
  kind: 'verification',
  getTitle: () => title,
  message,
  getDetails: ({ recipient }) =>
    recipient.verifierNote ? [{ label: 'From our team', value: recipient.verifierNote }] : [],
  isStillTrue,
});

const definePoliceVetReminder = (title) => ({
  kind: 'reminder',
  getTitle: () => title,
  message: 'Upload a new result from your profile. You can keep using Fantail while we check it.',
  isStillTrue: hasStatus('verified'),
});

export const ACCOUNT_TEMPLATES = {
  approved: defineVerificationTemplate(
    'You’re verified',
    'Nau mai! Your checks are done and Fantail is ready to use.',
    hasStatus('verified'),
  ),
  rejected: defineVerificationTemplate(
    'We couldn’t verify you yet',
    'Read our note in Fantail, fix what’s needed and resubmit.',
    hasStatus('rejected'),
  ),
  note_added: defineVerificationTemplate(
    'A note about your checks',
    'Our team has left you a note in Fantail.',
    ({ recipient }) => recipient.verifierNote !== null,
  ),
  suspended: defineVerificationTemplate(
    'Your account is suspended',
    'You can’t take or post jobs for now. Open Fantail to read why.',
    hasStatus('suspended'),
  ),
  reinstated: defineVerificationTemplate(
    'Your account is active again',
    'Welcome back. Fantail is ready to use.',
    hasStatus('verified'),
  ),
  changes_approved: defineVerificationTemplate(
    'Your new details are verified',
    'Your profile now shows the details you changed.',
    hasStatus('verified'),
  ),
  changes_rejected: defineVerificationTemplate(
    'We couldn’t verify your new details',
    'Your profile keeps the details we last verified.',
    hasStatus('verified'),
  ),
  police_vet_renewed: defineVerificationTemplate(
    'Your police vet is renewed',
    'We’ve recorded your new result.',
    hasStatus('verified'),
  ),
  police_vet_first_reminder: definePoliceVetReminder('Your police vet needs renewing soon'),
  police_vet_final_reminder: definePoliceVetReminder('Time to renew your police vet'),
};

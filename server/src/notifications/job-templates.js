// A template is given the row that NotificationContextRepository reads. `isStillTrue` is asked
// before every attempt to deliver, so that a retry cannot contradict a later message.

const isJobOpen = ({ job }, now) => job.state === 'open' && job.endsAt > now;

const hasApplicationState =
  (...states) =>
  ({ application, job }, now) =>
    states.includes(application.state) && job.endsAt > now;

const isQuestionVisible = ({ question }) => !question.hidden;

const getVisibleQuestionText = ({ question }) => (question.hidden ? null : question.text);

const getReasonDetails = ({ application }) =>
  application.reason ? [{ label: 'Reason given', value: application.reason }] : [];

export const TEACHER_TEMPLATES = {
  new_job: {
    kind: 'new_job',
    getTitle: ({ distanceKm }) => `New job ${distanceKm.toFixed(1)} km away`,
    message: 'This job fits your area and days. Apply in Fantail if you’d like it.',
    isStillTrue: isJobOpen,
  },
  invited: {
    kind: 'invited',
    getTitle: () => 'You’re invited',
    message: 'They’ve asked for you. Accept or decline in Fantail, so they know where they stand.',
    isStillTrue: hasApplicationState('invited'),
  },
  confirmed: {
    kind: 'confirmed',
    getTitle: () => 'You’re booked',
    message: 'Ka pai! The address, directions and a contact number are in Fantail.',
    isStillTrue: hasApplicationState('confirmed'),
  },
  filled: {
    kind: 'filled',
    getTitle: () => 'This job has been filled',
    message: 'Another reliever was booked this time, so you’re free to take other work.',
    isStillTrue: ({ job, application }) => job.state === 'filled' && application.state === 'lost',
  },
  reopened: {
    kind: 'reopened',
    getTitle: () => 'This job is open again',
    message: 'The booking fell through. Apply in Fantail if you’re still free.',
    isStillTrue: isJobOpen,
  },
  cancelled: {
    kind: 'cancelled',
    getTitle: () => 'Job cancelled',
    message: 'They no longer need a reliever, so please don’t go in.',
    isStillTrue: () => true,
  },
  released: {
    kind: 'withdrawn',
    getTitle: () => 'You’re no longer booked',
    message: 'They’ve released you from the rest of this job.',
    getDetails: getReasonDetails,
    isStillTrue: hasApplicationState('withdrawn'),
  },
  booking_reminder: {
    kind: 'reminder',
    getTitle: () => 'Your booking is coming up',
    message: 'If you can’t make it, withdraw in Fantail so they have time to find cover.',
    isStillTrue: hasApplicationState('confirmed'),
  },
  answered: {
    kind: 'answered',
    getTitle: () => 'Your question was answered',
    message: 'The answer is on the job’s question board too.',
    getBody: getVisibleQuestionText,
    getDetails: ({ question }) => [
      { label: 'You asked', value: question.text },
      { label: 'Answer', value: question.answer },
    ],
    // The purge clears the answers of a deleted admin.
    isStillTrue: (context) => isQuestionVisible(context) && context.question.answer !== null,
  },
};

export const ADMIN_TEMPLATES = {
  applied: {
    kind: 'applied',
    getTitle: ({ teacherName }) => `${teacherName} applied`,
    message: 'Confirm them in Fantail to fill the job.',
    isStillTrue: hasApplicationState('applied'),
  },
  accepted: {
    kind: 'accepted',
    getTitle: ({ teacherName }) => `${teacherName} accepted`,
    message: 'Confirm them in Fantail to fill the job.',
    isStillTrue: hasApplicationState('accepted'),
  },
  auto_confirmed: {
    kind: 'confirmed',
    getTitle: ({ teacherName }) => `${teacherName} is booked`,
    message: 'They were the first to accept. Their number and check record are in Fantail.',
    isStillTrue: hasApplicationState('confirmed'),
  },
  declined: {
    kind: 'declined',
    getTitle: ({ teacherName }) => `${teacherName} declined`,
    message: 'We’ve refreshed your shortlist with the next best matches.',
    getDetails: getReasonDetails,
    isStillTrue: (context, now) =>
      isJobOpen(context, now) && context.application.state === 'declined',
  },
  application_withdrawn: {
    kind: 'withdrawn',
    getTitle: ({ teacherName }) => `${teacherName} is no longer available`,
    message: 'Their application is withdrawn. You can invite someone else from your shortlist.',
    getDetails: getReasonDetails,
    isStillTrue: (context, now) =>
      isJobOpen(context, now) && context.application.state === 'withdrawn',
  },
  booking_withdrawn: {
    kind: 'withdrawn',
    getTitle: ({ teacherName }) => `${teacherName} is no longer booked`,
    message: 'The job is open again for the remaining hours, with a new shortlist ready to invite.',
    getDetails: getReasonDetails,
    isStillTrue: isJobOpen,
  },
  open_job_reminder: {
    kind: 'reminder',
    getTitle: () => 'Your job still needs a reliever',
    message: 'Nobody is booked yet. Confirm an applicant or invite more of your shortlist.',
    isStillTrue: isJobOpen,
  },
  question: {
    kind: 'question',
    getTitle: () => 'New question',
    message: 'Answer once in Fantail, and every reliever who opens the job will see it.',
    getBody: getVisibleQuestionText,
    getDetails: ({ question }) => [{ label: 'Question', value: question.text }],
    isStillTrue: isQuestionVisible,
  },
};

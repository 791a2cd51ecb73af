import { screen } from '@testing-library/react-native';

import { apiMock, createErrorReply } from '../../../../test/apiMock';
import {
  createApplication,
  createBookedJob,
  createShift,
  createTeacherJob,
} from '../../../../test/factories/jobs';
import { createTeacher } from '../../../../test/factories/users';
import { renderScreen } from '../../../../test/renderScreen';
import { renderTeacherJob } from '../../../../test/renderTeacherJob';
import JobScreen from './JobScreen';

const JOB_FIELDS_BY_PHASE = {
  open: { state: 'open', unavailableReason: null },
  filled: { state: 'filled', unavailableReason: 'job_filled' },
  cancelled: { state: 'cancelled', unavailableReason: 'job_cancelled' },
  expired: { state: 'open', isActive: false, openShifts: [], unavailableReason: 'job_ended' },
  completed: { state: 'completed', unavailableReason: 'job_ended' },
};

const createJobInPhase = (phase, state, withdrawalCause) => {
  const { unavailableReason, ...jobFields } = JOB_FIELDS_BY_PHASE[phase];
  const application = state && createApplication({ state, withdrawalCause });
  const canWithdraw = phase === 'open' && ['applied', 'accepted'].includes(state);

  return createTeacherJob({
    ...jobFields,
    teacherView: { application, unavailableReason, canWithdraw },
  });
};

describe('JobScreen', () => {
  it.each([
    ['open', 'invited', null, 'You’re invited', 'Accept'],
    ['open', 'applied', null, 'You’ve applied', 'Withdraw application'],
    ['open', 'accepted', null, 'You’ve accepted', 'Withdraw application'],
    ['open', 'declined', null, 'You declined this invitation', 'Apply'],
    ['open', 'lost', null, 'This job is open again', 'Apply'],
    ['open', 'withdrawn', 'teacher_withdrew', 'You withdrew', 'Apply'],
    ['open', 'withdrawn', 'released', 'You’re no longer booked', 'Apply'],
    ['open', 'withdrawn', 'overlapping_booking', /booked for another job/, 'Apply'],
    ['open', 'withdrawn', 'teacher_unavailable', /couldn’t take bookings/, 'Apply'],
    ['filled', 'confirmed', null, 'You’re booked', 'Add to calendar'],
    ['filled', 'lost', null, 'Someone else got this one', 'See other jobs'],
    ['filled', null, null, 'Someone else got this one', 'See other jobs'],
    ['filled', 'withdrawn', 'released', 'You’re no longer booked', 'See other jobs'],
    ['cancelled', 'withdrawn', 'job_cancelled', 'This job was cancelled', 'See other jobs'],
    ['cancelled', 'lost', null, 'This job was cancelled', 'See other jobs'],
    ['expired', 'invited', null, 'This job has ended', 'See other jobs'],
    ['completed', 'lost', null, 'This job has ended', 'See other jobs'],
    ['completed', 'confirmed', null, 'You worked this job', 'See my booked hours'],
  ])(
    'for job %s, application %s and cause %s, says %s above %s',
    async (phase, state, cause, expectedText, expectedAction) => {
      await renderTeacherJob(createJobInPhase(phase, state, cause));

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: expectedAction })).toBeEnabled();
    },
  );

  it.each([
    ['sector_mismatch', /Early childhood isn’t one of your sectors/],
    ['qualification_required', /needs a qualified teacher/],
    ['overlapping_booking', /already booked/],
    ['teacher_unavailable', /isn’t open to you/],
  ])('disables Apply with the reason for %s', async (unavailableReason, expectedText) => {
    await renderTeacherJob(createTeacherJob({ teacherView: { unavailableReason } }));

    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [false, /accepting books you straight away/],
    [true, /they’ll need to confirm you/],
  ])(
    'explains autoConfirm when isPoliceVetRenewalDue is %s',
    async (isPoliceVetRenewalDue, expectedText) => {
      const job = createTeacherJob({
        autoConfirm: true,
        teacherView: { application: createApplication() },
      });

      await renderTeacherJob(job, { user: createTeacher({ isPoliceVetRenewalDue }) });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('tells a booked teacher where to go and whom to ask for', async () => {
    await renderTeacherJob(createBookedJob());

    expect(screen.getByText('12 Williamson Avenue, Grey Lynn')).toBeOnTheScreen();
    expect(screen.getByText('Sign in at the office.')).toBeOnTheScreen();
    expect(screen.getByText('Ask for Aroha Ngata')).toBeOnTheScreen();
  });

  it('quotes the provider’s reason for a release', async () => {
    const application = createApplication({
      state: 'withdrawn',
      withdrawalCause: 'released',
      reason: 'Did not arrive',
    });

    await renderTeacherJob(createTeacherJob({ teacherView: { application } }));

    expect(screen.getByText(/They said: “Did not arrive”/)).toBeOnTheScreen();
  });

  it('credits the hours worked before a withdrawal', async () => {
    const application = createApplication({
      state: 'withdrawn',
      withdrawalCause: 'teacher_withdrew',
    });

    await renderTeacherJob(
      createTeacherJob({ teacherView: { application, shifts: [createShift('2027-02-03')] } }),
    );

    expect(screen.getByText('You worked 8 hours')).toBeOnTheScreen();
  });

  it('says that the job is not available on a 404', async () => {
    apiMock.onGet('/jobs/missing').reply(...createErrorReply(404, 'not_found'));

    await renderScreen(JobScreen, { user: createTeacher(), params: { jobId: 'missing' } });

    expect(await screen.findByText('This job isn’t available')).toBeOnTheScreen();
  });
});

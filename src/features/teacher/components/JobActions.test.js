import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, createErrorReply, getRequests } from '../../../../test/apiMock';
import { pressButton } from '../../../../test/controls';
import {
  createApplication,
  createBookedJob,
  createTeacherJob,
} from '../../../../test/factories/jobs';
import { closeApp } from '../../../../test/renderApp';
import { renderTeacherJob, mockJob } from '../../../../test/renderTeacherJob';

const APPLICATION_URL = `/applications/${createApplication().id}`;

const createJobWithApplication = (state, withdrawalCause = null) =>
  createTeacherJob({ teacherView: { application: createApplication({ state, withdrawalCause }) } });

const mockTransition = (url, resultingJob) => {
  apiMock.onPost(url).reply(200, resultingJob.teacherView.application);
  mockJob(resultingJob);
};

describe('applying', () => {
  it('shows the application once it is sent', async () => {
    const job = createTeacherJob();
    await renderTeacherJob(job);
    mockTransition(`/jobs/${job.id}/applications`, createJobWithApplication('applied'));

    await pressButton('Apply');

    expect(await screen.findByText('You’ve applied')).toBeOnTheScreen();
  });
});

describe('an invitation', () => {
  it('plays the haptic when accepting books the teacher', async () => {
    const { services } = await renderTeacherJob(createJobWithApplication('invited'));
    mockTransition(`${APPLICATION_URL}/accept`, createBookedJob());

    await pressButton('Accept');
    await screen.findByText('You’re booked');

    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('says that someone else got the job when accepting is refused', async () => {
    await renderTeacherJob(createJobWithApplication('invited'));
    apiMock.onPost(`${APPLICATION_URL}/accept`).reply(...createErrorReply(409, 'job_filled'));
    mockJob(
      createTeacherJob({ state: 'filled', teacherView: { unavailableReason: 'job_filled' } }),
    );

    await pressButton('Accept');

    expect(await screen.findByText('Someone else got this one')).toBeOnTheScreen();
  });

  it('can be declined without a reason', async () => {
    await renderTeacherJob(createJobWithApplication('invited'));
    mockTransition(`${APPLICATION_URL}/decline`, createJobWithApplication('declined'));

    await pressButton('Decline');
    await pressButton('Decline invitation');

    expect(await screen.findByText('You declined this invitation')).toBeOnTheScreen();
  });

  it.each(['Accept', 'Decline'])('disables %s while offline', async (name) => {
    const { setIsOnline } = await renderTeacherJob(createJobWithApplication('invited'));

    await setIsOnline(false);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('withdrawing from a booking', () => {
  const url = `${APPLICATION_URL}/withdraw`;

  beforeEach(async () => {
    await renderTeacherJob(createBookedJob());
    await pressButton('Withdraw from booking');
  });

  it('sends the chosen reason with the typed message', async () => {
    mockTransition(url, createJobWithApplication('withdrawn', 'teacher_withdrew'));

    await userEvent.press(await screen.findByRole('radio', { name: 'I’m unwell' }));
    await userEvent.paste(screen.getByLabelText('Message (optional)'), ' Back on Monday ');
    await pressButton('Withdraw');
    await screen.findByText('You withdrew');

    expect(getRequests('post', url)).toMatchObject([
      { body: { reason: 'I’m unwell: Back on Monday' } },
    ]);
  });

  it('asks for a reason when none is given', async () => {
    await pressButton('Withdraw');

    expect(await screen.findByText(/Choose a reason/)).toBeOnTheScreen();
    expect(getRequests('post', url)).toEqual([]);
  });

  it('keeps the typed message when the request fails', async () => {
    apiMock.onPost(url).networkError();

    await userEvent.paste(await screen.findByLabelText('Message (optional)'), 'Flat tyre');
    await pressButton('Withdraw');
    await screen.findByText(/We couldn’t reach Fantail/);

    expect(screen.getByLabelText('Message (optional)')).toHaveDisplayValue('Flat tyre');
  });
});

describe('an existing booking', () => {
  it('opens without a haptic', async () => {
    const { services } = await renderTeacherJob(createBookedJob());

    expect(services.haptics.playSuccess).not.toHaveBeenCalled();
  });

  it('opens directions to the address with its region', async () => {
    const { services } = await renderTeacherJob(createBookedJob());

    await pressButton('Directions');

    expect(services.externalApps.openDirections).toHaveBeenCalledWith(
      '12 Williamson Avenue, Grey Lynn, Auckland',
    );
  });

  it('calls the contact', async () => {
    const { services } = await renderTeacherJob(createBookedJob());

    await pressButton('Call');

    expect(services.externalApps.openPhoneCall).toHaveBeenCalledWith('+6495550123');
  });

  it('gives the number when the device cannot make calls', async () => {
    const { services } = await renderTeacherJob(createBookedJob());
    services.externalApps.openPhoneCall.mockRejectedValue(new Error('No handler for tel:'));

    await pressButton('Call');

    expect(await screen.findByText(/The number is 09 555 0123/)).toBeOnTheScreen();
  });

  it('adds only the unfinished shifts to the calendar', async () => {
    const { services } = await renderTeacherJob(
      createBookedJob({ workDates: ['2027-02-03', '2027-02-04', '2027-02-05'] }),
    );

    await pressButton('Add to calendar');
    await screen.findByText('Added to your calendar');

    expect(services.calendar.addEvents.mock.lastCall[0]).toMatchObject([
      { startsAt: '2027-02-03T18:30:00.000Z', endsAt: '2027-02-04T02:30:00.000Z' },
      { startsAt: '2027-02-04T18:30:00.000Z', endsAt: '2027-02-05T02:30:00.000Z' },
    ]);
  });

  it('is still shown as added to the calendar after a restart', async () => {
    await renderTeacherJob(createBookedJob());
    await pressButton('Add to calendar');
    await closeApp();

    await renderTeacherJob(createBookedJob());

    expect(screen.getByText('Added to your calendar')).toBeOnTheScreen();
  });

  it('offers Settings when calendar access is blocked', async () => {
    const { services } = await renderTeacherJob(createBookedJob());
    services.calendar.addEvents.mockResolvedValue('blocked');

    await pressButton('Add to calendar');
    await pressButton('Open Settings');

    expect(services.externalApps.openSettings).toHaveBeenCalled();
  });
});

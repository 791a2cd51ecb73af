import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, createErrorReply, getRequests } from '../../../../test/apiMock';
import { pressButton, pressControl } from '../../../../test/controls';
import { createAdminBooking } from '../../../../test/factories/applicants';
import { createAdminJob, createApplication, createShift } from '../../../../test/factories/jobs';
import { createProviderAdmin } from '../../../../test/factories/users';
import { renderManageJob } from '../../../../test/providerApp';
import { renderScreen } from '../../../../test/renderScreen';
import ManageJobScreen from './ManageJobScreen';

const booking = createAdminBooking();
const filledJob = createAdminJob({
  state: 'filled',
  adminView: { bookings: [booking], filledAt: '2027-02-03T17:13:00.000Z' },
});
const JOB_URL = `/jobs/${filledJob.id}`;

const selectMenuAction = async (name) => {
  await pressButton('Job options');
  await pressButton(name);
};

describe('ManageJobScreen for a filled job', () => {
  it.each([
    ['Call', 'openPhoneCall'],
    ['Text', 'openTextMessage'],
  ])('passes the teacher’s number from %s to %s', async (buttonName, methodName) => {
    const { services } = await renderManageJob({ job: filledJob });

    await pressButton(buttonName);

    expect(services.externalApps[methodName]).toHaveBeenCalledWith('+64211234567');
  });

  it('shows the number on a device that cannot call', async () => {
    const { services } = await renderManageJob({ job: filledJob });
    services.externalApps.openPhoneCall.mockRejectedValue(new Error('No handler for tel:'));

    await pressButton('Call');

    expect(screen.getByText(/021 123 4567/)).toBeOnTheScreen();
  });

  it('opens the booked teacher’s check record', async () => {
    const { getCurrentRoute } = await renderManageJob({ job: filledJob });

    await pressButton(/Check record/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'CheckRecord',
      params: { applicationId: booking.id },
    });
  });

  it.each([
    ['Didn’t turn up', true],
    ['Left early', false],
  ])('releases for %j with noShow=%s', async (causeLabel, noShow) => {
    jest.setSystemTime(new Date('2027-02-04T09:00:00+13:00'));
    const releaseUrl = `/applications/${booking.id}/release`;
    apiMock.onPost(releaseUrl).reply(200, createApplication({ state: 'withdrawn' }));
    await renderManageJob({ job: filledJob });
    await selectMenuAction(/Release reliever/);

    await pressControl('radio', causeLabel);
    await pressButton('Release and reopen');

    expect(getRequests('post', releaseUrl)).toMatchObject([{ body: { noShow } }]);
  });

  it('does not ask what happened for a release before the shift starts', async () => {
    await renderManageJob({ job: filledJob });

    await selectMenuAction(/Release reliever/);

    expect(screen.getByRole('button', { name: 'Release and reopen' })).toBeEnabled();
    expect(screen.queryByRole('radio', { name: 'Didn’t turn up' })).not.toBeOnTheScreen();
  });

  it('keeps the reason for a release when its sheet is dismissed', async () => {
    await renderManageJob({ job: filledJob });
    await selectMenuAction(/Release reliever/);
    await userEvent.paste(screen.getByLabelText('Reason (optional)'), 'No answer by 8.');
    await pressButton('Close');

    await selectMenuAction(/Release reliever/);

    expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('No answer by 8.');
  });

  it('names who loses the booking before cancelling', async () => {
    await renderManageJob({ job: filledJob });

    await selectMenuAction(/Cancel job/);

    expect(screen.getByText(/Mere Parata loses this booking/)).toBeOnTheScreen();
  });

  it('shows the job as cancelled after cancelling', async () => {
    const cancelledJob = createAdminJob({ state: 'cancelled' });
    await renderManageJob({ job: filledJob });
    await selectMenuAction(/Cancel job/);
    apiMock.onPost(`${JOB_URL}/cancel`).reply(200, cancelledJob);
    apiMock.onGet(JOB_URL).reply(200, cancelledJob);

    await pressButton('Cancel job');

    expect(screen.getByRole('heading', { name: 'This job was cancelled' })).toBeOnTheScreen();
  });
});

describe('editing notes', () => {
  beforeEach(async () => {
    await renderManageJob({ job: filledJob });
    await selectMenuAction(/Edit notes/);
    await userEvent.paste(screen.getByLabelText('Notes (optional)'), 'Use the side gate.');
  });

  it('saves the typed text', async () => {
    apiMock.onPatch(JOB_URL).reply(200, filledJob);

    await pressButton('Save notes');

    expect(getRequests('patch', JOB_URL)).toMatchObject([
      { body: { notes: 'Use the side gate.' } },
    ]);
  });

  it('shows a refusal in the sheet', async () => {
    apiMock.onPatch(JOB_URL).reply(...createErrorReply(409, 'job_ended'));

    await pressButton('Save notes');

    expect(screen.getByRole('alert')).toHaveTextContent('This job has finished.');
  });

  it('keeps unsaved text when the sheet is dismissed', async () => {
    await pressButton('Close');
    await selectMenuAction(/Edit notes/);

    expect(screen.getByLabelText('Notes (optional)')).toHaveDisplayValue('Use the side gate.');
  });
});

describe('ManageJobScreen for a finished job', () => {
  it('marks an ended job complete', async () => {
    const job = createAdminJob({
      state: 'filled',
      isActive: false,
      adminView: { bookings: [booking], canComplete: true },
    });
    apiMock.onPost(`${JOB_URL}/complete`).reply(200, job);
    await renderManageJob({ job });

    await pressButton('Mark complete');

    expect(screen.getByText('Job marked complete')).toBeOnTheScreen();
  });

  it('credits each teacher with the days that they worked', async () => {
    const bookings = [
      createAdminBooking({ state: 'withdrawn', shifts: [createShift('2027-02-01')] }),
      createAdminBooking({
        id: 'second-booking',
        teacher: { displayName: 'Sione Fonua' },
        shifts: [createShift('2027-02-02'), createShift('2027-02-03')],
      }),
    ];

    await renderManageJob({ job: createAdminJob({ state: 'completed', adminView: { bookings } }) });

    expect(await screen.findByRole('button', { name: /Mere Parata/ })).toHaveTextContent(
      /Mon 1 Feb · 8 hours/,
    );
    expect(screen.getByRole('button', { name: /Sione Fonua/ })).toHaveTextContent(
      /Tue 2 and Wed 3 Feb · 16 hours/,
    );
  });

  it('says that an open job ended unfilled', async () => {
    await renderManageJob({ job: createAdminJob({ isActive: false }) });

    expect(
      await screen.findByRole('heading', { name: 'This job wasn’t filled' }),
    ).toBeOnTheScreen();
  });
});

describe('ManageJobScreen for another organisation’s job', () => {
  it('says that the job is unavailable', async () => {
    apiMock.onGet(JOB_URL).reply(...createErrorReply(404, 'not_found'));

    await renderScreen(ManageJobScreen, {
      user: createProviderAdmin(),
      params: { jobId: filledJob.id },
    });

    expect(
      await screen.findByRole('heading', { name: 'This job isn’t available' }),
    ).toBeOnTheScreen();
  });
});

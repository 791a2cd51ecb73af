import { screen, userEvent } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { apiMock, createPage } from '../../../../test/apiMock';
import { createBookedJob, createShift } from '../../../../test/factories/jobs';
import { createTeacher } from '../../../../test/factories/users';
import { renderScreen } from '../../../../test/renderScreen';
import { advanceTime } from '../../../../test/renderWithProviders';
import BookingsScreen from './BookingsScreen';

const renderBookings = ({ totalMinutes = 0, ...jobsByPeriod }) => {
  apiMock.onGet('/bookings').reply(({ params }) => {
    const bookings = (jobsByPeriod[params.period] ?? []).map((job) => ({ jobId: job.id, job }));
    return [200, { ...createPage(bookings), totalMinutes }];
  });
  return renderScreen(BookingsScreen, { user: createTeacher(), routeNames: ['Jobs', 'Hours'] });
};

describe('BookingsScreen', () => {
  it('totals the hours booked', async () => {
    await renderBookings({ upcoming: [createBookedJob()], totalMinutes: 870 });

    expect(await screen.findByText('14.5 hours booked')).toBeOnTheScreen();
  });

  it('counts down to the next booking each minute', async () => {
    await renderBookings({ upcoming: [createBookedJob()] });

    await advanceTime(3 * millisecondsInMinute);
    await advanceTime(millisecondsInMinute);

    expect(screen.getByText('Next · starts in 1 h 11 min')).toBeOnTheScreen();
  });

  it('counts calendar days to a booking more than a day away', async () => {
    jest.setSystemTime(new Date('2027-02-04T22:00:00+13:00'));

    await renderBookings({ upcoming: [createBookedJob({ workDates: ['2027-02-06'] })] });

    expect(await screen.findByText('Next · starts in 2 days')).toBeOnTheScreen();
  });

  it('says when a shift under way finishes', async () => {
    jest.setSystemTime(new Date('2027-02-04T13:30:00+13:00'));

    await renderBookings({ upcoming: [createBookedJob()] });

    expect(await screen.findByText('On now · finishes in 2 h')).toBeOnTheScreen();
  });

  it('leads with the following booking once a cached one has ended', async () => {
    const endedJob = createBookedJob({ id: 'ended', workDates: ['2027-02-03'] });

    await renderBookings({ upcoming: [endedJob, createBookedJob({ workDates: ['2027-02-05'] })] });

    expect(await screen.findByText('Tomorrow, 7:30 am – 3:30 pm')).toBeOnTheScreen();
  });

  it('shows the times worked of a past shift that was split', async () => {
    const shifts = [createShift('2027-02-02', { dailyEnd: '11:00' })];
    await renderBookings({
      past: [createBookedJob({ state: 'completed', teacherView: { shifts } })],
    });

    await userEvent.press(screen.getByRole('radio', { name: 'Past' }));

    expect(await screen.findByText('7:30 am – 11:00 am')).toBeOnTheScreen();
  });

  it.each([
    ['Find a job', 'Jobs'],
    ['Booked hours', 'Hours'],
  ])('navigates from %s to the %s route', async (name, expectedRoute) => {
    const { getCurrentRoute } = await renderBookings({});

    await userEvent.press(await screen.findByRole('button', { name }));

    expect(getCurrentRoute().name).toBe(expectedRoute);
  });
});

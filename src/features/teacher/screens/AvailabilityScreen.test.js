import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, createErrorReply, getRequests, keepPending } from '../../../../test/apiMock';
import { createAvailability } from '../../../../test/factories/jobs';
import { createTeacher } from '../../../../test/factories/users';
import { closeApp } from '../../../../test/renderApp';
import { renderScreen } from '../../../../test/renderScreen';
import AvailabilityScreen from './AvailabilityScreen';

const AVAILABILITY_URL = '/me/availability';

const findButton = (name) => screen.findByLabelText(name);
const pressButton = async (name) => userEvent.press(await findButton(name));
const getSentOverrides = () =>
  getRequests('put', AVAILABILITY_URL).flatMap(({ body }) => body.overrides);

const renderAvailability = async (availability) => {
  apiMock.onGet(AVAILABILITY_URL).reply(200, createAvailability(availability));
  apiMock.onPut(AVAILABILITY_URL).reply(keepPending);
  const result = await renderScreen(AvailabilityScreen, { user: createTeacher() });
  await screen.findByText('February 2027');

  return result;
};

const pickDate = async (label, date) => {
  await pressButton(label);
  await userEvent.paste(screen.getByTestId('date-time-value'), date);
  await pressButton('Done');
};

const enterAwayRange = async (startDate, endDate) => {
  await userEvent.press(screen.getByText('Going away?'));
  await pickDate(/^First day/, startDate);
  await pickDate(/^Last day/, endDate);
};

describe('the calendar', () => {
  it('marks only the tapped date as away, before the server answers', async () => {
    await renderAvailability();

    await pressButton('Wednesday 10 February, Available');

    expect(await findButton('Wednesday 10 February, Away')).toBeOnTheScreen();
    expect(await findButton('Wednesday 17 February, Available')).toBeOnTheScreen();
  });

  it('makes a date outside the usual days available', async () => {
    await renderAvailability();

    await pressButton('Saturday 13 February, Not a usual day');

    expect(getSentOverrides()).toEqual([{ date: '2027-02-13', available: true }]);
  });

  it('clears the override when a date returns to the weekly pattern', async () => {
    await renderAvailability({ overrides: [{ date: '2027-02-10', available: false }] });

    await pressButton('Wednesday 10 February, Away');

    expect(getSentOverrides()).toEqual([{ date: '2027-02-10', available: null }]);
  });

  it('holds a second change until the first is saved', async () => {
    await renderAvailability();

    await pressButton('Wednesday 10 February, Available');
    await pressButton('Wednesday 10 February, Away');

    expect(getSentOverrides()).toEqual([{ date: '2027-02-10', available: false }]);
  });

  it('does not restore an unsent change after a restart', async () => {
    await renderAvailability();
    await pressButton('Wednesday 10 February, Available');
    await pressButton('Thursday 11 February, Available');

    await closeApp();
    await renderAvailability();

    expect(await findButton('Thursday 11 February, Available')).toBeOnTheScreen();
  });

  it('reverts a change that the server refuses', async () => {
    await renderAvailability();
    apiMock.onPut(AVAILABILITY_URL).reply(...createErrorReply(503, 'service_unavailable'));

    await pressButton('Wednesday 10 February, Available');
    await screen.findByText(/Fantail is unavailable/);

    expect(await findButton('Wednesday 10 February, Available')).toBeOnTheScreen();
  });

  it('explains a booked date instead of changing it', async () => {
    await renderAvailability({ bookedDates: ['2027-02-12'] });

    await pressButton('Friday 12 February, Booked');

    expect(await screen.findByText(/You’re booked on Fri 12 Feb/)).toBeOnTheScreen();
    expect(getSentOverrides()).toEqual([]);
  });

  it('disables a past date', async () => {
    await renderAvailability();

    expect(await findButton(/^Wednesday 3 February/)).toBeDisabled();
  });

  it('disables a future date while offline', async () => {
    const { setIsOnline } = await renderAvailability();

    await setIsOnline(false);

    expect(await findButton(/^Wednesday 10 February/)).toBeDisabled();
  });

  it('moves to the next month', async () => {
    await renderAvailability();

    await pressButton('Next month');

    expect(await findButton('Wednesday 31 March, Available')).toBeOnTheScreen();
  });

  it('follows a change of the usual days, before the server answers', async () => {
    apiMock.onPatch('/me').reply(keepPending);
    await renderAvailability();

    await userEvent.press(screen.getByRole('checkbox', { name: 'Monday' }));

    expect(await findButton('Monday 15 February, Not a usual day')).toBeOnTheScreen();
  });
});

describe('an away range', () => {
  it('overrides each of its dates', async () => {
    await renderAvailability();

    await enterAwayRange('2027-02-28', '2027-03-01');
    await pressButton('Block out these days');

    expect(getSentOverrides()).toEqual([
      { date: '2027-02-28', available: false },
      { date: '2027-03-01', available: false },
    ]);
  });

  it('warns of a booking within it', async () => {
    await renderAvailability({ bookedDates: ['2027-02-12'] });

    await enterAwayRange('2027-02-10', '2027-02-15');

    expect(await screen.findByText(/You’ll still be booked on Fri 12 Feb/)).toBeOnTheScreen();
  });

  it.each([
    ['2027-02-09', 'The last day can’t be before the first.'],
    ['2028-03-01', 'Block out up to a year at a time.'],
  ])('is refused from 2027-02-10 to %s', async (endDate, expectedMessage) => {
    await renderAvailability();

    await enterAwayRange('2027-02-10', endDate);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await findButton('Block out these days')).toBeDisabled();
  });

  it('is cleared without affecting another range', async () => {
    const dates = ['2027-02-10', '2027-02-11', '2027-02-17'];
    await renderAvailability({ overrides: dates.map((date) => ({ date, available: false })) });

    await pressButton('Clear Wed 10 – Thu 11 Feb');

    expect(getSentOverrides()).toEqual([
      { date: '2027-02-10', available: null },
      { date: '2027-02-11', available: null },
    ]);
  });
});

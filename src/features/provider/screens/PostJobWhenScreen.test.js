import { screen } from '@testing-library/react-native';

import { getRequests } from '../../../../test/apiMock';
import { pickValue, pressButton, pressControl } from '../../../../test/controls';
import { createProviderAdmin } from '../../../../test/factories/users';
import { openPostJob } from '../../../../test/providerApp';
import { closeApp } from '../../../../test/renderApp';
import { getWeekday } from '../../../common/utils/dates';

const publishFromFirstStep = async () => {
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Publish job');

  return getRequests('post', '/jobs')[0].body;
};

describe('PostJobWhenScreen', () => {
  it('selects today in the organisation’s zone, though the phone is a day behind', async () => {
    await openPostJob();

    expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
    expect(screen.getByText('Thursday 4 February')).toBeOnTheScreen();
  });

  it('selects tomorrow once the shift has ended in the Chatham Islands', async () => {
    jest.setSystemTime(new Date('2027-02-04T15:00:00+13:00'));

    await openPostJob({ user: createProviderAdmin({ timeZone: 'Pacific/Chatham' }) });

    expect(screen.getByRole('radio', { name: 'Tomorrow' })).toBeChecked();
  });

  it('disables Next with an inline error when the last day is before the first', async () => {
    await openPostJob();
    await pressControl('radio', 'Choose dates');

    await pickValue('Last day', '2027-02-03');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The last day can’t be before the first day.',
    );
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('says why a holiday is left out', async () => {
    await openPostJob();
    await pressControl('radio', 'Choose dates');

    await pickValue('Last day', '2027-02-09');

    expect(
      await screen.findByText(/Monday 8 February is the Waitangi Day holiday/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Mon 8 Feb' })).not.toBeChecked();
  });

  it('omits a deselected day from the job', async () => {
    await openPostJob();
    await pressControl('radio', 'Choose dates');
    await pickValue('Last day', '2027-02-09');

    await pressControl('checkbox', 'Fri 5 Feb');
    const { workDates } = await publishFromFirstStep();

    expect(workDates).toEqual(['2027-02-04', '2027-02-09']);
  });

  it('omits a deselected weekday from every week of a 90-day job', async () => {
    await openPostJob();
    await pressControl('radio', 'Choose dates');
    await pickValue('Last day', '2027-05-04');

    await pressControl('checkbox', 'Wednesday');
    const { workDates } = await publishFromFirstStep();

    expect(new Set(workDates.map(getWeekday))).toEqual(new Set([1, 2, 4, 5]));
  });

  it('says that it moved the dates of yesterday’s draft', async () => {
    const { services } = await openPostJob();
    await pressButton('Next');
    await closeApp();
    jest.setSystemTime(new Date('2027-02-05T06:15:00+13:00'));

    await openPostJob({ services });

    expect(screen.getByText(/we’ve moved them forward/)).toBeOnTheScreen();
    expect(screen.getByText('Friday 5 February')).toBeOnTheScreen();
  });

  it('starts afresh after the draft is discarded', async () => {
    await openPostJob();
    await pressControl('radio', 'Tomorrow');

    await pressButton('Discard draft');
    await pressButton('Discard');
    await pressButton('New job');

    expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
  });
});

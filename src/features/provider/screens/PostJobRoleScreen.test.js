import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, getRequests, keepPending } from '../../../../test/apiMock';
import { pressButton, pressControl } from '../../../../test/controls';
import { createProviderAdmin } from '../../../../test/factories/users';
import { openPostJob } from '../../../../test/providerApp';
import { closeApp, renderApp } from '../../../../test/renderApp';

const openRoleStep = async (options) => {
  const result = await openPostJob(options);
  await pressButton('Next');

  return result;
};

describe('PostJobRoleScreen', () => {
  it('selects an age group of the new sector', async () => {
    await openRoleStep();

    await pressControl('radio', 'Primary');

    expect(screen.getByRole('radio', { name: 'Mixed years' })).toBeChecked();
  });

  it('publishes typed values in their clean form', async () => {
    await openRoleStep();
    await pressControl('radio', 'Other');
    await userEvent.paste(screen.getByLabelText('Age group or class'), ' Pēpi room ');
    await userEvent.paste(screen.getByLabelText('Hourly rate (optional)'), ' 36,50 ');

    await pressButton('Next');
    await pressButton('Publish job');

    expect(getRequests('post', '/jobs')).toMatchObject([
      { body: { ageGroup: 'Pēpi room', hourlyRateCents: 3650 } },
    ]);
  });

  it('stays on the step while Other is blank', async () => {
    await openRoleStep();
    await pressControl('radio', 'Other');

    await pressButton('Next');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the age group or class.');
  });

  it('points to an invalid field from beside Next', async () => {
    await openRoleStep();
    await pressControl('radio', 'Other');

    await pressButton('Next');

    expect(screen.getByText('Check the highlighted details above.')).toBeOnTheScreen();
  });

  it('keeps typed notes across a restart', async () => {
    const { services } = await openRoleStep();
    await userEvent.paste(screen.getByLabelText('Notes (optional)'), 'Bring a sun hat.');

    await closeApp();
    await openRoleStep({ services });

    expect(screen.getByLabelText('Notes (optional)')).toHaveDisplayValue('Bring a sun hat.');
  });

  it('is usable when the defaults never load', async () => {
    apiMock.onGet('/job-drafts/defaults').reply(keepPending);
    const { setIsOnline } = await renderApp({
      user: createProviderAdmin({ organisation: { type: 'school' } }),
    });
    await screen.findByRole('button', { name: 'New job' });
    await setIsOnline(false);

    await pressButton('New job');
    await pressButton('Next');

    expect(screen.getByRole('radio', { name: 'Primary' })).toBeChecked();
  });
});

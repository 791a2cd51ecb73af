import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, createPage, getRequests, keepPending } from '../../../../test/apiMock';
import { pressButton } from '../../../../test/controls';
import { createAdminJob } from '../../../../test/factories/jobs';
import { createProviderAdmin } from '../../../../test/factories/users';
import { renderApp } from '../../../../test/renderApp';

const job = createAdminJob({
  state: 'cancelled',
  ageGroup: '3–5 years',
  workDates: ['2027-01-20'],
  notes: 'Bring a sun hat.',
  hourlyRateCents: 3650,
});

describe('Post again', () => {
  beforeEach(async () => {
    apiMock.onGet('/jobs').reply(200, { ...createPage([job]), stateCounts: { cancelled: 1 } });
    apiMock.onGet(`/jobs/${job.id}`).reply(200, job);
    apiMock.onPost('/jobs').reply(keepPending);
    await renderApp({ user: createProviderAdmin() });
  });

  it('copies the role and hours to the next shift', async () => {
    await pressButton(/3–5 years/);

    await pressButton(/Post again/);
    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Publish job');

    expect(getRequests('post', '/jobs')[0].body).toMatchObject({
      startDate: '2027-02-04',
      dailyStart: '07:30',
      ageGroup: '3–5 years',
      notes: 'Bring a sun hat.',
      hourlyRateCents: 3650,
    });
  });

  it('replaces a draft that holds typed text only after a confirmation', async () => {
    await pressButton('New job');
    await pressButton('Next');
    await userEvent.paste(screen.getByLabelText('Notes (optional)'), 'Swimming day.');
    await pressButton('Back');
    await pressButton('Back');
    await pressButton(/3–5 years/);

    await pressButton(/Post again/);
    await pressButton('Replace draft');
    await pressButton('Next');

    expect(screen.getByLabelText('Notes (optional)')).toHaveDisplayValue('Bring a sun hat.');
  });
});

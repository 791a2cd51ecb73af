import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, createPage } from '../../../../test/apiMock';
import { createPerson } from '../../../../test/factories/reviews';
import { createVerifier } from '../../../../test/factories/users';
import { renderScreen } from '../../../../test/renderScreen';
import { advanceTime } from '../../../../test/renderWithProviders';
import QueueScreen from './QueueScreen';

const renderQueue = (peopleByQueue) => {
  apiMock.onGet('/verification/counts').reply(200, { waiting: 12, renewals: 3, changes: 0 });
  apiMock
    .onGet('/verification/users')
    .reply(({ params }) => [
      200,
      createPage(params.query ? [] : (peopleByQueue[params.queue] ?? [])),
    ]);

  return renderScreen(QueueScreen, { user: createVerifier(), routeNames: ['Review'] });
};

it('shows how long a person has waited', async () => {
  await renderQueue({ waiting: [createPerson({ submittedAt: '2027-02-02T05:00:00+13:00' })] });

  expect(await screen.findByText('2 days')).toBeOnTheScreen();
});

it("shows a person's progress", async () => {
  await renderQueue({ waiting: [createPerson({ passedCheckCount: 1 })] });

  expect(await screen.findByText('Qualified teacher · 1 of 3 checks')).toBeOnTheScreen();
});

it("opens a person's review", async () => {
  const { getCurrentRoute } = await renderQueue({ waiting: [createPerson({ id: 'mere' })] });

  await userEvent.press(await screen.findByRole('button', { name: /Mere Paki/ }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Review', params: { userId: 'mere' } });
});

it('lists renewals with their due dates', async () => {
  await renderQueue({ renewals: [createPerson({ policeVetRenewalDate: '2027-01-12' })] });

  await userEvent.press(await screen.findByRole('radio', { name: 'Renewals 3' }));

  expect(await screen.findByText('Due 12 Jan 2027')).toBeOnTheScreen();
});

it('says when nobody is waiting', async () => {
  await renderQueue({});

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

it('shows a new applicant without a manual refresh', async () => {
  const waiting = [];
  await renderQueue({ waiting });
  await screen.findByText('All caught up');

  waiting.push(createPerson());
  await advanceTime(30_000);

  expect(await screen.findByRole('button', { name: /Mere Paki/ })).toBeOnTheScreen();
});

it('says when a search matches nobody', async () => {
  await renderQueue({ waiting: [createPerson()] });

  await userEvent.paste(screen.getByLabelText('Search by name or email'), 'Zoe');

  expect(await screen.findByText(/Nobody in this list matches “Zoe”/)).toBeOnTheScreen();
});

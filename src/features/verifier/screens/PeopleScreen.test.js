import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, createPage } from '../../../../test/apiMock';
import { createPerson } from '../../../../test/factories/reviews';
import { createVerifier } from '../../../../test/factories/users';
import { renderScreen } from '../../../../test/renderScreen';
import PeopleScreen from './PeopleScreen';

const renderPeople = (people) => {
  apiMock
    .onGet('/verification/users')
    .reply(({ params }) => [
      200,
      createPage(people.filter(({ status }) => !params.status || status === params.status)),
    ]);

  return renderScreen(PeopleScreen, { user: createVerifier() });
};

it("shows a person's status", async () => {
  await renderPeople([createPerson({ status: 'suspended' })]);

  expect(await screen.findByRole('button', { name: /Mere Paki/ })).toHaveTextContent(/Suspended/);
});

it('filters by status', async () => {
  await renderPeople([createPerson({ status: 'verified' })]);

  await userEvent.press(await screen.findByRole('radio', { name: 'Suspended' }));

  expect(await screen.findByText(/Nobody has that status/)).toBeOnTheScreen();
});

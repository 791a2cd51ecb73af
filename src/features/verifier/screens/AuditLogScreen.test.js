import { screen } from '@testing-library/react-native';

import { apiMock, createPage } from '../../../../test/apiMock';
import { createVerifier } from '../../../../test/factories/users';
import { renderScreen } from '../../../../test/renderScreen';
import AuditLogScreen from './AuditLogScreen';

const renderEntry = (overrides) => {
  const entry = {
    id: 1,
    action: 'rejected',
    actorName: 'Sam Tuala',
    checkKind: null,
    note: null,
    createdAt: '2027-02-02T20:30:00.000Z',
    ...overrides,
  };
  apiMock.onGet('/verification/users/mere/audit').reply(200, createPage([entry]));

  return renderScreen(AuditLogScreen, {
    user: createVerifier(),
    params: { userId: 'mere', displayName: 'Mere Paki' },
  });
};

it('names the document that was opened', async () => {
  await renderEntry({ action: 'document_viewed', checkKind: 'id' });

  expect(await screen.findByText('Photo ID opened')).toBeOnTheScreen();
});

it('gives the actor and the New Zealand time', async () => {
  await renderEntry({ createdAt: '2027-02-02T20:30:00.000Z' });

  expect(await screen.findByText('Sam Tuala · 9:30 am')).toBeOnTheScreen();
});

it("quotes a decision's note", async () => {
  await renderEntry({ note: 'Blurry ID.' });

  expect(await screen.findByText('“Blurry ID.”')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { apiMock } from '../../test/apiMock';
import { pressButton } from '../../test/controls';
import { createFakeNavigator as mockCreateNavigator } from '../../test/createFakeNavigator';
import { createOwnCheck } from '../../test/factories/account';
import { createTeacher, createUser } from '../../test/factories/users';
import { renderApp } from '../../test/renderApp';
import { advanceTime } from '../../test/renderWithProviders';

jest.mock('./TeacherNavigator', () => mockCreateNavigator('Teacher tabs'));

describe('StatusNavigator', () => {
  it('opens the tabs by itself on approval', async () => {
    await renderApp({ user: createTeacher({ status: 'pending' }) });
    await advanceTime(1000);
    apiMock.onGet('/me').reply(200, createTeacher({ status: 'verified' }));

    await advanceTime(5000);

    expect(await screen.findByText('Teacher tabs')).toBeOnTheScreen();
  });

  it.each(['pending', 'rejected', 'suspended'])(
    "shows a %s user the verifier's note",
    async (status) => {
      await renderApp({ user: createTeacher({ status, verifierNote: 'Your ID is blurry.' }) });

      expect(await screen.findByText('From our team: Your ID is blurry.')).toBeOnTheScreen();
    },
  );

  it('dates an upload in New Zealand time', async () => {
    const checks = [createOwnCheck({ uploadedAt: '2027-02-01T20:00:00.000Z' })];

    await renderApp({ user: createTeacher({ status: 'pending', checks }) });

    expect(await screen.findByText('Sent 2 Feb 2027')).toBeOnTheScreen();
  });

  it.each(['Police vetting, Add document', 'Add my vetting result'])(
    'leads from %j to the upload of a missing police vet',
    async (buttonName) => {
      const checks = [createOwnCheck({ kind: 'police_vet', file: null })];
      await renderApp({ user: createTeacher({ status: 'pending', checks }) });

      await pressButton(buttonName);

      expect(
        await screen.findByRole('button', { name: /^Police vetting result, Add/ }),
      ).toBeOnTheScreen();
    },
  );

  it('returns to Pending after resubmission', async () => {
    const pendingUser = createTeacher({ status: 'pending' });
    await renderApp({ user: createTeacher({ status: 'rejected' }) });
    await advanceTime(1000);
    apiMock.onPost('/me/resubmit').reply(200, pendingUser).onGet('/me').reply(200, pendingUser);

    await pressButton('Resubmit');

    expect(await screen.findByRole('heading', { name: /checking your details/ })).toBeOnTheScreen();
  });

  it.each(['pending', 'rejected'])('lets a %s user sign out', async (status) => {
    await renderApp({ user: createTeacher({ status }) });
    await pressButton('Account');

    await pressButton(/Sign out/);

    expect(await screen.findByRole('heading', { name: 'Sign in or join' })).toBeOnTheScreen();
  });

  it('offers deletion to a suspended user without a role', async () => {
    await renderApp({ user: createUser({ status: 'suspended' }) });

    expect(await screen.findByRole('button', { name: /Delete account/ })).toBeOnTheScreen();
  });
});

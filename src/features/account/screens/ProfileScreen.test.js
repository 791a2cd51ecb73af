import { screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequests } from '../../../../test/apiMock';
import { pressButton, pressControl } from '../../../../test/controls';
import { createOwnCheck } from '../../../../test/factories/account';
import {
  createProviderAdmin,
  createTeacher,
  createVerifier,
} from '../../../../test/factories/users';
import { renderScreen } from '../../../../test/renderScreen';
import ProfileScreen from './ProfileScreen';

const PASSED_POLICE_VET = createOwnCheck({ kind: 'police_vet', result: 'pass' });

const renderProfile = (user = createTeacher()) =>
  renderScreen(ProfileScreen, { user, routeNames: ['EditDocument'] });

const createFlaggedTeacher = (checks) =>
  createTeacher({ checks, policeVetRenewalDate: '2027-01-12', isPoliceVetRenewalDue: true });

describe('ProfileScreen', () => {
  it("shows the police vet's renewal date", async () => {
    await renderProfile(
      createTeacher({ checks: [PASSED_POLICE_VET], policeVetRenewalDate: '2029-08-12' }),
    );

    expect(screen.getByText('Renew by 12 Aug 2029')).toBeOnTheScreen();
  });

  it('leads from a due police vet to its upload', async () => {
    const { getCurrentRoute } = await renderProfile(createFlaggedTeacher([PASSED_POLICE_VET]));

    await pressButton('Renew');

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({
        name: 'EditDocument',
        params: { kind: 'police_vet' },
      }),
    );
  });

  it('stops asking for a renewal that is in review', async () => {
    const renewal = createOwnCheck({ id: 'renewal', kind: 'police_vet', isReplacement: true });

    await renderProfile(createFlaggedTeacher([PASSED_POLICE_VET, renewal]));

    expect(screen.queryByRole('button', { name: /^Renew|Upload a renewal/ })).not.toBeOnTheScreen();
  });

  it('withdraws pending changes by sending the verified values', async () => {
    const teacher = { qualified: false, registrationNo: null };
    apiMock.onPatch('/me').reply(200, createTeacher({ teacher }));
    await renderProfile(
      createTeacher({ teacher, pendingChanges: { qualified: true, registrationNo: '777' } }),
    );

    await pressButton('Withdraw changes');

    await waitFor(() =>
      expect(screen.queryByText('Changes awaiting approval')).not.toBeOnTheScreen(),
    );
    expect(getRequests('patch', '/me')[0].body).toEqual({ teacher });
  });

  it('saves a switched channel', async () => {
    apiMock.onPatch('/me').reply(200, createTeacher({ notifyNewJobEmail: false }));
    await renderProfile();

    await pressControl('switch', 'New job emails');

    await screen.findByRole('switch', { name: 'New job emails', checked: false });
    expect(getRequests('patch', '/me')[0].body).toEqual({ notifyNewJobEmail: false });
  });

  it('restores a channel whose save fails', async () => {
    apiMock.onPatch('/me').timeout();
    await renderProfile();

    await pressControl('switch', 'Email');

    await screen.findByText(/took too long/);
    expect(await screen.findByRole('switch', { name: 'Email', checked: true })).toBeOnTheScreen();
  });

  it('disables channels offline', async () => {
    const { setIsOnline } = await renderProfile();

    await setIsOnline(false);

    expect(screen.getByRole('switch', { name: 'Push' })).toBeDisabled();
  });

  it('does not repeat the email under a name that is the same', async () => {
    const email = 'kate@example.com';

    await renderProfile(createVerifier({ email, displayName: email, phone: '+64211234567' }));

    expect(screen.getAllByText(email)).toHaveLength(1);
  });

  it('offers a verifier no channels', async () => {
    await renderProfile(createVerifier());

    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  it("shares the download of the user's data", async () => {
    const { services } = await renderProfile();

    await pressButton(/Download my data/);

    await waitFor(() =>
      expect(services.fileCache.shareJson).toHaveBeenCalledWith(
        'file:///cache/fantail-my-data.json',
      ),
    );
  });

  it('warns the last verified admin before deletion', async () => {
    const user = createProviderAdmin();
    await renderProfile({ ...user, admin: { ...user.admin, isLastVerifiedAdmin: true } });

    await pressButton(/Delete account/);

    expect(await screen.findByText(/open and filled jobs will be cancelled/)).toBeOnTheScreen();
  });

  it('ends the session after deletion', async () => {
    apiMock.onDelete('/me').reply(204);
    const { services } = await renderProfile();
    await pressButton(/Delete account/);

    await pressButton('Delete my account');

    await screen.findByText('Your account has been deleted.');
    expect(await services.tokenStore.getToken()).toBeNull();
  });

  it('shows why a deletion failed', async () => {
    apiMock.onDelete('/me').networkError();
    await renderProfile();
    await pressButton(/Delete account/);

    await pressButton('Delete my account');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t reach Fantail/);
  });
});

import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, createErrorReply, createPage, getRequests } from '../../../../test/apiMock';
import { pressButton } from '../../../../test/controls';
import { createProviderAdmin } from '../../../../test/factories/users';
import { renderScreen } from '../../../../test/renderScreen';
import TeamScreen from './TeamScreen';

const ADMIN = createProviderAdmin();
const COLLEAGUE = {
  id: 'jo',
  displayName: 'Jo Bennett',
  email: 'jo@example.com',
  jobTitle: 'Head teacher',
  status: 'pending',
};
const INVITATION = {
  id: 'invitation-1',
  email: 'ana@example.com',
  expiresAt: '2027-02-10T17:15:00.000Z',
  isExpired: false,
};

const renderTeam = async (invitations = []) => {
  apiMock.onGet('/team/members').reply(200, createPage([ADMIN, COLLEAGUE]));
  apiMock.onGet('/team/invitations').reply(200, createPage(invitations));
  apiMock.onPost('/team/invitations').reply(201, INVITATION);
  apiMock.onDelete().reply(204);
  const result = await renderScreen(TeamScreen, { user: ADMIN });
  await screen.findByText('Jo Bennett');

  return result;
};

const inviteColleague = async (email) => {
  await pressButton('Invite a colleague');
  await userEvent.paste(await screen.findByLabelText('Colleague’s email'), email);
  await pressButton('Send invitation');
};

describe('members', () => {
  it('show their verification status', async () => {
    await renderTeam();

    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('cannot remove themselves', async () => {
    await renderTeam();

    expect(screen.queryByRole('button', { name: `Remove ${ADMIN.displayName}` })).toBeNull();
  });

  it('are removed after a confirmation', async () => {
    await renderTeam();

    await pressButton('Remove Jo Bennett');
    await pressButton('Remove from team');

    expect(getRequests('delete', '/team/members/jo')).toHaveLength(1);
  });
});

describe('inviting', () => {
  it('sends the trimmed, lower-case email', async () => {
    await renderTeam();

    await inviteColleague(' Ana@Example.com ');

    expect(getRequests('post', '/team/invitations')).toMatchObject([
      { body: { email: 'ana@example.com' } },
    ]);
  });

  it('lists the new invitation', async () => {
    await renderTeam();
    apiMock.onGet('/team/invitations').reply(200, createPage([INVITATION]));

    await inviteColleague('ana@example.com');

    expect(await screen.findByText('Invited · expires Thu 11 Feb')).toBeOnTheScreen();
  });

  it('refuses a malformed email', async () => {
    await renderTeam();

    await inviteColleague('ana@example');

    expect(screen.getByText(/doesn’t look like an email address/)).toBeOnTheScreen();
  });

  it('keeps the email after a refusal', async () => {
    await renderTeam();
    apiMock.onPost('/team/invitations').reply(...createErrorReply(409, 'already_team_member'));

    await inviteColleague('jo@example.com');

    expect(screen.getByLabelText('Colleague’s email')).toHaveDisplayValue('jo@example.com');
  });

  it('keeps the email when the sheet is dismissed', async () => {
    await renderTeam();
    await pressButton('Invite a colleague');
    await userEvent.paste(screen.getByLabelText('Colleague’s email'), 'ana@exa');
    await pressButton('Close');

    await pressButton('Invite a colleague');

    expect(screen.getByLabelText('Colleague’s email')).toHaveDisplayValue('ana@exa');
  });

  it('is disabled offline', async () => {
    const { setIsOnline } = await renderTeam();

    await setIsOnline(false);

    expect(screen.getByRole('button', { name: 'Invite a colleague' })).toBeDisabled();
  });
});

describe('an invitation', () => {
  it('is resent after it has expired', async () => {
    await renderTeam([{ ...INVITATION, isExpired: true }]);

    await pressButton(/Expired/);
    await pressButton('Resend invitation');

    expect(getRequests('post', '/team/invitations')).toMatchObject([
      { body: { email: INVITATION.email } },
    ]);
  });

  it('is revoked', async () => {
    await renderTeam([INVITATION]);

    await pressButton(/ana@example.com/);
    await pressButton('Revoke invitation');

    expect(getRequests('delete', '/team/invitations/invitation-1')).toHaveLength(1);
  });
});

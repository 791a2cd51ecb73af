import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, createErrorReply, getRequests } from '../../../../test/apiMock';
import { createTeacher } from '../../../../test/factories/users';
import { renderScreen } from '../../../../test/renderScreen';
import { advanceTime } from '../../../../test/renderWithProviders';
import CodeScreen from './CodeScreen';

const EMAIL = 'mere@example.com';

const renderCodeScreen = () => renderScreen(CodeScreen, { params: { email: EMAIL } });
const getCodeInput = () => screen.getByLabelText('Six-digit code');
const getButton = (name) => screen.getByRole('button', { name });
const getSubmittedCodes = () => getRequests('post', '/auth/verify').map(({ body }) => body.code);

describe('CodeScreen', () => {
  describe('with the right code', () => {
    beforeEach(() => {
      apiMock
        .onPost('/auth/verify', { email: EMAIL, code: '012345' })
        .reply(200, { token: 'new-token', user: createTeacher() });
    });

    it('signs in when the sixth digit is typed', async () => {
      const { services } = await renderCodeScreen();

      await userEvent.type(getCodeInput(), '012345');

      await waitFor(() => expect(services.tokenStore.setToken).toHaveBeenCalledWith('new-token'));
    });

    it.each(['012 345', ' 012-345\n', 'Your code is 012345. It works for 10 minutes.'])(
      'extracts the code from pasted %j',
      async (text) => {
        await renderCodeScreen();

        await userEvent.paste(getCodeInput(), text);

        await waitFor(() => expect(getSubmittedCodes()).toEqual(['012345']));
      },
    );

    it('asks for the remaining digits of an incomplete code', async () => {
      await renderCodeScreen();
      await userEvent.type(getCodeInput(), '012');

      await userEvent.press(getButton('Sign in'));

      expect(await screen.findByRole('alert')).toHaveTextContent('Enter all six digits.');
    });
  });

  describe('after a wrong code', () => {
    beforeEach(async () => {
      apiMock.onPost('/auth/verify').reply(...createErrorReply(401, 'invalid_code'));
      apiMock.onPost('/auth/request', { email: EMAIL }).reply(204);
      await renderCodeScreen();
      await userEvent.paste(getCodeInput(), '999999');
      await screen.findByRole('alert');
    });

    it('says that the code is wrong or expired', () => {
      expect(screen.getByRole('alert')).toHaveTextContent(/isn’t right, or it has expired/);
    });

    it('keeps the digits', () => {
      expect(getCodeInput()).toHaveDisplayValue('999999');
    });

    it('starts a new code when more digits are typed', async () => {
      await userEvent.type(getCodeInput(), '01');

      expect(getCodeInput()).toHaveDisplayValue('01');
    });

    it('says that a resent code replaces the old one', async () => {
      await userEvent.press(getButton('Send a new code'));

      expect(await screen.findByText(/It replaces the old one/)).toBeOnTheScreen();
    });

    it('clears the digits when a new code is sent', async () => {
      await userEvent.press(getButton('Send a new code'));

      await waitFor(() => expect(getCodeInput()).toHaveDisplayValue(''));
    });
  });

  describe('during a lockout', () => {
    beforeEach(async () => {
      apiMock
        .onPost('/auth/verify')
        .reply(...createErrorReply(429, 'sign_in_locked', { headers: { 'retry-after': '900' } }));
      await renderCodeScreen();
      await userEvent.paste(getCodeInput(), '999999');
      await screen.findByRole('timer');
    });

    it('counts down from Retry-After', async () => {
      await advanceTime(55_000);

      expect(screen.getByRole('timer')).toHaveTextContent('You can try again in 14:05');
    });

    it.each(['Sign in', 'Send a new code'])('disables %j', (name) => {
      expect(getButton(name)).toBeDisabled();
    });

    it('does not submit another code', async () => {
      await userEvent.paste(getCodeInput(), '012345');

      expect(getSubmittedCodes()).toEqual(['999999']);
    });

    it('unlocks when the lockout ends while timers are paused', async () => {
      jest.setSystemTime(Date.now() + 900_000);

      await advanceTime(1000);

      await waitFor(() => expect(getButton('Sign in')).toBeEnabled());
    });
  });

  it('submits the same code again after a timeout', async () => {
    apiMock.onPost('/auth/verify').timeout();
    await renderCodeScreen();
    await userEvent.paste(getCodeInput(), '012345');
    await screen.findByText(/took too long/);

    await userEvent.press(getButton('Sign in'));

    await waitFor(() => expect(getSubmittedCodes()).toEqual(['012345', '012345']));
  });
});

import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, createErrorReply, getRequests } from '../../../../test/apiMock';
import { createFakeServices } from '../../../../test/createFakeServices';
import { createTeacher } from '../../../../test/factories/users';
import { renderScreen } from '../../../../test/renderScreen';
import Button from '../../../common/components/Button';
import WelcomeScreen from './WelcomeScreen';

const renderWelcome = (options) =>
  renderScreen(WelcomeScreen, { routeNames: ['Code', 'PrivacyNotice'], ...options });

const getSubmitButton = () => screen.getByRole('button', { name: 'Email me a code' });

const submitEmail = async (email) => {
  await userEvent.paste(screen.getByLabelText('Email'), email);
  await userEvent.press(getSubmitButton());
};

const replyWithRateLimit = (code) =>
  apiMock
    .onPost('/auth/request')
    .reply(...createErrorReply(429, code, { headers: { 'retry-after': '900' } }));

describe('WelcomeScreen', () => {
  beforeEach(() => {
    apiMock.onPost('/auth/request').reply(204);
  });

  it('requests a code for the trimmed, lower-case address', async () => {
    await renderWelcome();

    await submitEmail('  Mere@Example.com ');

    expect(getRequests('post', '/auth/request')).toMatchObject([
      { body: { email: 'mere@example.com' } },
    ]);
  });

  it('opens code entry once the code is sent', async () => {
    const { getCurrentRoute } = await renderWelcome();

    await submitEmail('mere@example.com');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Code',
      params: { email: 'mere@example.com' },
    });
  });

  it('asks for an address when the field is empty', async () => {
    await renderWelcome();

    await userEvent.press(getSubmitButton());

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter your email address.');
  });

  it.each(['mere', 'mere@gmail', 'mere parata@example.com'])('rejects %j', async (email) => {
    await renderWelcome();

    await submitEmail(email);

    expect(await screen.findByRole('alert')).toHaveTextContent(/doesn’t look like an email/);
  });

  it('shows a retry message when the server is unreachable', async () => {
    apiMock.onPost('/auth/request').networkError();
    await renderWelcome();

    await submitEmail('mere@example.com');

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t reach Fantail/);
  });

  it('keeps the address after a failure', async () => {
    apiMock.onPost('/auth/request').reply(...createErrorReply(503, 'email_unavailable'));
    await renderWelcome();

    await submitEmail('mere@example.com');
    await screen.findByRole('alert');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('mere@example.com');
  });

  it('allows another address after one is locked', async () => {
    replyWithRateLimit('sign_in_locked');
    await renderWelcome();
    await submitEmail('mere@example.com');
    await screen.findByRole('timer');

    await userEvent.paste(screen.getByLabelText('Email'), 'aroha@example.com');

    await waitFor(() => expect(getSubmitButton()).toBeEnabled());
  });

  it('offers code entry when no more codes can be requested', async () => {
    replyWithRateLimit('too_many_code_requests');
    const { getCurrentRoute } = await renderWelcome();
    await submitEmail('mere@example.com');

    await userEvent.press(await screen.findByRole('button', { name: 'I already have a code' }));

    expect(getCurrentRoute().name).toBe('Code');
  });

  it('disables the request with a reason while offline', async () => {
    const { setIsOnline } = await renderWelcome();

    await setIsOnline(false);

    expect(getSubmitButton()).toBeDisabled();
    expect(screen.getByText('You’re offline. Reconnect to sign in.')).toBeOnTheScreen();
  });

  it('opens the privacy notice', async () => {
    const { getCurrentRoute } = await renderWelcome();

    await userEvent.press(screen.getByRole('button', { name: /look after your information/ }));

    expect(getCurrentRoute().name).toBe('PrivacyNotice');
  });

  it('lets SignInAccessory run the sign-in flow', async () => {
    const credentials = { email: 'mere@example.com', code: '012345' };
    const SignInAccessory = ({ onRequestCode, onSignIn }) => (
      <Button
        label="Accessory"
        onPress={async () => {
          await onRequestCode(credentials.email);
          await onSignIn(credentials.email, credentials.code);
        }}
      />
    );
    apiMock.onPost('/auth/verify', credentials).reply(200, { token: 'new', user: createTeacher() });
    const { services } = await renderWelcome({ services: createFakeServices({ SignInAccessory }) });

    await userEvent.press(screen.getByRole('button', { name: 'Accessory' }));

    await waitFor(() => expect(services.tokenStore.setToken).toHaveBeenCalledWith('new'));
  });
});

import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { apiMock, createErrorReply, getRequests, keepPending } from '../../test/apiMock';
import { createFakeNavigator as mockCreateNavigator } from '../../test/createFakeNavigator';
import { createFakeServices } from '../../test/createFakeServices';
import {
  createProviderAdmin,
  createTeacher,
  createUser,
  createVerifier,
} from '../../test/factories/users';
import { closeApp, renderApp, signIn } from '../../test/renderApp';
import { storeSession } from '../../test/renderWithProviders';

jest.mock('./OnboardingNavigator', () => mockCreateNavigator('Onboarding'));
jest.mock('./StatusNavigator', () => mockCreateNavigator('Status'));
jest.mock('./TeacherNavigator', () => mockCreateNavigator('Teacher', { hasJobRoute: true }));
jest.mock('./ProviderNavigator', () => mockCreateNavigator('Provider', { hasJobRoute: true }));
jest.mock('./VerifierNavigator', () => mockCreateNavigator('Verifier'));

const JOB_ID = '3f2b8c1e-5d4a-4c7b-9e60-1a2b3c4d5e6f';
const JOB_URL = `fantail://jobs/${JOB_ID}`;

const openUrl = (url) =>
  act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));

const findJobScreen = () => screen.findByText(`Job ${JOB_ID}`);

describe('AppNavigator', () => {
  it('opens Welcome without a session', async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'Sign in or join' })).toBeOnTheScreen();
  });

  it('shows the privacy notice before sign-in', async () => {
    await renderApp();

    await userEvent.press(screen.getByRole('button', { name: /look after your information/ }));

    expect(await screen.findByText(/Only you and our verification team/)).toBeOnTheScreen();
  });

  it.each([
    ['Onboarding', 'a user without a role', createUser()],
    ['Status', 'a pending teacher', createTeacher({ status: 'pending' })],
    ['Status', 'a rejected admin', createProviderAdmin({ status: 'rejected' })],
    ['Status', 'a suspended teacher', createTeacher({ status: 'suspended' })],
    ['Status', 'a suspended user without a role', createUser({ status: 'suspended' })],
    ['Teacher', 'a verified teacher', createTeacher()],
    ['Provider', 'a verified admin', createProviderAdmin()],
    ['Verifier', 'a verifier', createVerifier()],
  ])('opens the %s navigator for %s', async (expectedTitle, _description, user) => {
    await renderApp({ user });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('leaves the cached role when the server reports a suspension', async () => {
    const { services } = await renderApp({ user: createTeacher() });
    await closeApp();

    await renderApp({ services, user: createTeacher({ status: 'suspended' }) });

    expect(await screen.findByText('Status')).toBeOnTheScreen();
  });

  describe('with a session and no cached user', () => {
    const renderWithUserReply = async (...reply) => {
      const services = createFakeServices();
      await storeSession(services, createTeacher());
      apiMock.onGet('/me').reply(...reply);
      await renderApp({ services });
    };

    const findButton = (name) => screen.findByRole('button', { name }, { timeout: 3000 });

    it('shows a loading state', async () => {
      await renderWithUserReply(keepPending);

      expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    });

    it('recovers from an error with Retry', async () => {
      await renderWithUserReply(...createErrorReply(500, 'internal_error'));
      const retryButton = await findButton('Retry');
      apiMock.onGet('/me').reply(200, createTeacher());

      await userEvent.press(retryButton);

      expect(await screen.findByText('Teacher')).toBeOnTheScreen();
    });

    it('offers sign-out after an error', async () => {
      await renderWithUserReply(...createErrorReply(500, 'internal_error'));

      await userEvent.press(await findButton('Sign out'));

      expect(await screen.findByText('Sign in or join')).toBeOnTheScreen();
    });
  });

  describe('job links', () => {
    beforeEach(() => {
      Linking.addEventListener.mockClear();
    });

    it('opens the link that started the app', async () => {
      Linking.getInitialURL.mockResolvedValueOnce(JOB_URL);

      await renderApp({ user: createTeacher() });

      expect(await findJobScreen()).toBeOnTheScreen();
    });

    it('opens a link while the app is running', async () => {
      await renderApp({ user: createProviderAdmin() });
      await screen.findByText('Provider');

      await openUrl(JOB_URL);

      expect(await findJobScreen()).toBeOnTheScreen();
    });

    it('opens a link after a sign-in that came in between', async () => {
      await renderApp();
      await openUrl(JOB_URL);

      await signIn(createTeacher());

      expect(await findJobScreen()).toBeOnTheScreen();
    });

    it.each(['fantail://jobs/../me', `fantail://team/${JOB_ID}`])('ignores %s', async (url) => {
      await renderApp({ user: createTeacher() });
      await screen.findByText('Teacher');

      await openUrl(url);

      expect(screen.queryByText(/^Job/)).not.toBeOnTheScreen();
    });

    it('opens the notification that started the app', async () => {
      const services = createFakeServices();
      services.pushGateway.getInitialPress.mockResolvedValue({ jobId: JOB_ID });

      await renderApp({ services, user: createTeacher() });

      expect(await findJobScreen()).toBeOnTheScreen();
    });

    it('opens a notification pressed while the app is running', async () => {
      const { services } = await renderApp({ user: createTeacher() });
      await screen.findByText('Teacher');

      act(() => services.pushGateway.emitPress({ jobId: JOB_ID }));

      expect(await findJobScreen()).toBeOnTheScreen();
    });

    it('marks a pressed notification read', async () => {
      const services = createFakeServices();
      services.pushGateway.getInitialPress.mockResolvedValue({
        jobId: JOB_ID,
        notificationId: 'notification-1',
      });

      await renderApp({ services, user: createTeacher() });
      await findJobScreen();

      expect(getRequests('post', '/notifications/notification-1/read')).toHaveLength(1);
    });
  });
});

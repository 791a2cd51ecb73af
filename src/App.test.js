import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery } from '@tanstack/react-query';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, TextInput } from 'react-native';

import { apiMock, createErrorReply, getRequests, keepPending } from '../test/apiMock';
import { pressButton } from '../test/controls';
import { createFakeServices } from '../test/createFakeServices';
import { createTeacher } from '../test/factories/users';
import { closeApp, renderApp, signIn } from '../test/renderApp';
import { advanceTime, SESSION_TOKEN } from '../test/renderWithProviders';
import { apiClient } from './api/client';
import { jobKeys } from './api/queryKeys';
import App from './App';
import Button from './common/components/Button';
import Text from './common/components/Text';
import { useDraft } from './common/hooks/useDraft';
import { useSignOut } from './common/hooks/useSignOut';
import TeacherNavigator from './navigation/TeacherNavigator';

jest.mock('./navigation/TeacherNavigator', () => jest.fn());

const SignedInScreen = () => {
  const jobQuery = useQuery({
    queryKey: jobKeys.detail(1),
    queryFn: () => apiClient.get('/jobs/1'),
  });
  const apply = useMutation({ mutationFn: () => apiClient.post('/jobs/1/applications') });
  const { draft, saveDraft } = useDraft('job');
  const { signOut } = useSignOut();

  return (
    <>
      <Text>{jobQuery.data?.ageGroup}</Text>
      <TextInput
        aria-label="Notes"
        value={draft?.notes ?? ''}
        onChangeText={(notes) => saveDraft({ notes })}
      />
      <Button label="Apply" onPress={apply.mutate} />
      <Button label="Sign out" onPress={signOut} />
    </>
  );
};

const renderSignedInApp = async () => {
  const app = await renderApp({ user: createTeacher() });
  await screen.findByText('Under 2s');
  await userEvent.paste(screen.getByLabelText('Notes'), 'Bring a hat');

  return app;
};

const findWelcomeHeading = () => screen.findByRole('heading', { name: 'Sign in or join' });

const signOut = async () => {
  await pressButton('Sign out');
  await findWelcomeHeading();
};

beforeEach(() => {
  TeacherNavigator.mockImplementation(SignedInScreen);
  AppState.addEventListener.mockClear();
  apiMock.onGet('/jobs/1').reply(200, { ageGroup: 'Under 2s' });
  apiMock.onPost('/auth/sign-out').reply(204);
});

describe('start-up', () => {
  it('keeps the splash screen until the session is restored', async () => {
    const services = createFakeServices();
    services.tokenStore.getToken.mockImplementation(keepPending);

    render(<App services={services} />);
    await advanceTime(1000);

    expect(services.hideSplashScreen).not.toHaveBeenCalled();
  });

  it('opens Welcome when the token cannot be read', async () => {
    const services = createFakeServices();
    services.tokenStore.getToken.mockRejectedValue(new Error('Keystore unavailable'));

    render(<App services={services} />);

    expect(await findWelcomeHeading()).toBeOnTheScreen();
  });

  it('ignores a token left by an earlier installation', async () => {
    const services = createFakeServices();
    await services.tokenStore.setToken(SESSION_TOKEN);

    render(<App services={services} />);

    expect(await findWelcomeHeading()).toBeOnTheScreen();
  });

  it('shows cached data with no network', async () => {
    const { services } = await renderSignedInApp();
    await closeApp();
    apiMock.reset();
    services.connectivity.setIsOnline(false);

    await renderApp({ services });

    expect(screen.getByText('Under 2s')).toBeOnTheScreen();
  });

  it('shows cached data before any response', async () => {
    const { services } = await renderSignedInApp();
    await closeApp();
    apiMock.reset();
    apiMock.onAny().reply(keepPending);

    await renderApp({ services });

    expect(screen.getByText('Under 2s')).toBeOnTheScreen();
  });

  it('restores a draft', async () => {
    const { services } = await renderSignedInApp();
    await closeApp();

    await renderApp({ services });

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring a hat');
  });

  it('restores a draft after an app upgrade, with no new sign-in', async () => {
    const { services } = await renderSignedInApp();
    await closeApp();

    await renderApp({ services: { ...services, appVersion: '2.0.0' } });

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Bring a hat');
  });

  it('restores a draft at sign-in after the token was lost', async () => {
    const { services } = await renderSignedInApp();
    await closeApp();
    await services.tokenStore.deleteToken();
    await renderApp({ services });

    await signIn(createTeacher());

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring a hat');
  });

  it('identifies the user to the crash reporter by id', async () => {
    const { services } = await renderSignedInApp();

    expect(services.crashReporter.setUserId).toHaveBeenLastCalledWith(createTeacher().id);
  });
});

describe('while signed in', () => {
  it('refetches on return to the foreground', async () => {
    await renderSignedInApp();
    apiMock.onGet('/jobs/1').reply(200, { ageGroup: 'Years 3–4' });

    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(await screen.findByText('Years 3–4')).toBeOnTheScreen();
  });

  it('shows a refused write as a toast', async () => {
    await renderSignedInApp();
    apiMock.onPost('/jobs/1/applications').reply(...createErrorReply(404, 'not_found'));

    await pressButton('Apply');

    expect(await screen.findByText('That’s no longer available.')).toBeOnTheScreen();
  });

  it('refetches the user after a 403', async () => {
    await renderSignedInApp();
    apiMock.onPost('/jobs/1/applications').reply(...createErrorReply(403, 'forbidden'));
    apiMock.resetHistory();

    await pressButton('Apply');

    expect(getRequests('get', '/me')).toHaveLength(1);
  });

  it('signs out after a 401', async () => {
    await renderSignedInApp();
    apiMock.onPost('/jobs/1/applications').reply(...createErrorReply(401, 'unauthenticated'));

    await pressButton('Apply');

    expect(await findWelcomeHeading()).toBeOnTheScreen();
  });

  describe('after a refetch fails for lack of network', () => {
    let services;

    beforeEach(async () => {
      ({ services } = await renderSignedInApp());
      await closeApp();
      apiMock.reset();
      apiMock.onAny().networkError();
      await renderApp({ services });
      await advanceTime(5000);
    });

    it('stays signed in', () => {
      expect(screen.getByText('Under 2s')).toBeOnTheScreen();
    });

    it('checks connectivity', () => {
      expect(services.connectivity.refreshStatus).toHaveBeenCalled();
    });

    it('keeps the token out of AsyncStorage', async () => {
      const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

      expect(JSON.stringify(entries)).not.toContain(SESSION_TOKEN);
    });
  });
});

describe('sign-out', () => {
  it('revokes the session on the server', async () => {
    await renderSignedInApp();

    await signOut();

    expect(getRequests('post', '/auth/sign-out')).toMatchObject([
      { headers: { Authorization: `Bearer ${SESSION_TOKEN}` } },
    ]);
  });

  it('leaves nothing in AsyncStorage', async () => {
    await renderSignedInApp();

    await signOut();
    await closeApp();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it.each([
    ['tokenStore', 'deleteToken'],
    ['fileCache', 'deleteFiles'],
    ['pushGateway', 'unregister'],
  ])('calls %s.%s', async (serviceName, methodName) => {
    const { services } = await renderSignedInApp();

    await signOut();

    expect(services[serviceName][methodName]).toHaveBeenCalled();
  });

  it('deletes the token when the server is unreachable', async () => {
    const { services } = await renderSignedInApp();
    apiMock.onPost('/auth/sign-out').networkError();

    await signOut();

    expect(await services.tokenStore.getToken()).toBeNull();
  });

  it('reports a deletion that fails', async () => {
    const { services } = await renderSignedInApp();
    const error = new Error('Cache directory is not writable');
    services.fileCache.deleteFiles.mockRejectedValue(error);

    await signOut();

    expect(services.crashReporter.captureError).toHaveBeenCalledWith(error);
  });

  it('shows a second account nothing of the first', async () => {
    await renderSignedInApp();
    await signOut();
    apiMock.onGet('/jobs/1').reply(keepPending);

    await signIn(createTeacher({ id: 'second-user', email: 'tui@example.com' }));

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
    expect(screen.queryByText('Under 2s')).not.toBeOnTheScreen();
  });
});

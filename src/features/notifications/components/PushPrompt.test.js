import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequests } from '../../../../test/apiMock';
import { pressButton } from '../../../../test/controls';
import { createFakeServices } from '../../../../test/createFakeServices';
import { createTeacher } from '../../../../test/factories/users';
import { closeApp } from '../../../../test/renderApp';
import { renderScreen } from '../../../../test/renderScreen';
import { advanceTime } from '../../../../test/renderWithProviders';
import PushDeniedHint from './PushDeniedHint';
import PushPrompt from './PushPrompt';
import RealtimeProvider from './RealtimeProvider';

/** `promptResult` is the permission status after the system's prompt. */
const createServices = (permission, promptResult = 'granted') => {
  const services = createFakeServices();
  const { getPermissionStatus, register } = services.pushGateway;
  getPermissionStatus.mockResolvedValue(permission);
  register.mockImplementation(async () => {
    getPermissionStatus.mockResolvedValue(promptResult);
    return promptResult === 'granted' ? 'installation-token' : null;
  });

  return services;
};

const renderWithRealtime = async (Component, services, user = createTeacher()) => {
  apiMock.onPut('/me/push-token').reply(204);
  apiMock.onPatch('/me').reply(200, user);
  const Subject = () => (
    <RealtimeProvider>
      <Component />
    </RealtimeProvider>
  );
  await renderScreen(Subject, { user, services });
  await advanceTime(100);
};

const expectTokenRegistered = () =>
  waitFor(() =>
    expect(getRequests('put', '/me/push-token')).toMatchObject([
      { body: { pushToken: 'installation-token' } },
    ]),
  );

afterEach(() => focusManager.setFocused(undefined));

describe('push registration', () => {
  it('happens at start when permission is granted', async () => {
    await renderWithRealtime(PushPrompt, createServices('granted'));

    await expectTokenRegistered();
  });

  it('does not show the system prompt by itself', async () => {
    const services = createServices('undetermined');

    await renderWithRealtime(PushPrompt, services);

    expect(services.pushGateway.register).not.toHaveBeenCalled();
  });

  it('happens on return from granting permission in Settings', async () => {
    const services = createServices('denied');
    await renderWithRealtime(PushDeniedHint, services);
    services.pushGateway.getPermissionStatus.mockResolvedValue('granted');

    act(() => focusManager.setFocused(true));

    await expectTokenRegistered();
  });
});

describe('PushPrompt', () => {
  it('registers the device when the user allows notifications', async () => {
    await renderWithRealtime(PushPrompt, createServices('undetermined'));

    await pressButton('Turn on notifications');

    await expectTokenRegistered();
  });

  it('turns email on when the user denies notifications', async () => {
    const user = createTeacher({ notifyEmail: false });
    await renderWithRealtime(PushPrompt, createServices('undetermined', 'denied'), user);

    await pressButton('Turn on notifications');

    await waitFor(() => expect(screen.queryByText('Get notified')).not.toBeOnTheScreen());
    expect(getRequests('patch', '/me')).toMatchObject([{ body: { notifyEmail: true } }]);
  });

  it.each(['granted', 'denied'])('is absent once permission is %s', async (permission) => {
    await renderWithRealtime(PushPrompt, createServices(permission));

    expect(screen.queryByText('Get notified')).not.toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const services = createServices('undetermined');
    await renderWithRealtime(PushPrompt, services);
    await pressButton('Dismiss notification tip');
    await closeApp();

    await renderWithRealtime(PushPrompt, services);

    expect(screen.queryByText('Get notified')).not.toBeOnTheScreen();
  });
});

describe('PushDeniedHint', () => {
  it('opens Settings when permission is denied', async () => {
    const services = createServices('denied');
    await renderWithRealtime(PushDeniedHint, services);

    await pressButton('Open Settings');

    await waitFor(() => expect(services.externalApps.openSettings).toHaveBeenCalled());
  });

  it('requests permission that has not been requested yet', async () => {
    await renderWithRealtime(PushDeniedHint, createServices('undetermined'));

    await pressButton('Turn on notifications');

    await expectTokenRegistered();
  });

  it('is absent when permission is granted', async () => {
    await renderWithRealtime(PushDeniedHint, createServices('granted'));

    expect(screen.queryByText(/Notifications are off/)).not.toBeOnTheScreen();
  });
});

import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.example.com/1';

const getSentryOptions = () => {
  createCrashReporter(DSN);
  return Sentry.init.mock.lastCall[0];
};

describe('crashReporter', () => {
  beforeEach(() => {
    Sentry.init.mockClear();
  });

  it.each([undefined, ''])('leaves Sentry disabled when the DSN is %p', (dsn) => {
    createCrashReporter(dsn);

    expect(Sentry.init).not.toHaveBeenCalled();
  });

  it('records no breadcrumbs for native crashes', () => {
    expect(getSentryOptions().maxBreadcrumbs).toBe(0);
  });

  it('removes all personal data except the user id from an event', () => {
    const { beforeSend } = getSentryOptions();

    const event = beforeSend({
      level: 'error',
      user: { id: 'user-1', ip_address: '192.0.2.1' },
      breadcrumbs: [{ data: { url: '/localities?query=Ponsonby' } }],
      request: { url: '/verification/users?query=Mere' },
      extra: { body: 'mere@example.com' },
      contexts: { device: { model: 'iPhone15,2', name: 'Mere’s iPhone' } },
    });

    expect(event).toEqual({
      level: 'error',
      user: { id: 'user-1' },
      contexts: { device: { model: 'iPhone15,2' } },
    });
  });

  it('identifies the user by id', () => {
    createCrashReporter(DSN).setUserId('user-1');

    expect(Sentry.setUser).toHaveBeenLastCalledWith({ id: 'user-1' });
  });

  it('clears the user for a null id', () => {
    createCrashReporter(DSN).setUserId(null);

    expect(Sentry.setUser).toHaveBeenLastCalledWith(null);
  });

  it('reports a captured error', () => {
    const error = new Error('Render failed');

    createCrashReporter(DSN).captureError(error);

    expect(Sentry.captureException).toHaveBeenLastCalledWith(error);
  });
});

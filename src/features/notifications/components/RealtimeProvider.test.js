import { focusManager, useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { apiMock, getRequests } from '../../../../test/apiMock';
import { createTeacher } from '../../../../test/factories/users';
import { getLatestSocket } from '../../../../test/fakeSocket';
import { renderScreen } from '../../../../test/renderScreen';
import { advanceTime, SESSION_TOKEN } from '../../../../test/renderWithProviders';
import { apiClient } from '../../../api/client';
import { jobKeys } from '../../../api/queryKeys';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { useWatchedJobs } from '../hooks/useWatchedJobs';
import RealtimeProvider from './RealtimeProvider';

const PUSH_MESSAGE = { title: 'You’re booked', body: 'Little Kōwhai', data: { kind: 'confirmed' } };

const OpenScreens = ({ listedJobIds }) => {
  useQuery({ queryKey: jobKeys.list(), queryFn: () => apiClient.get('/jobs') });
  useQuery({ queryKey: jobKeys.detail('open'), queryFn: () => apiClient.get('/jobs/open') });
  useUnreadCount();
  useWatchedJobs(listedJobIds);
  useWatchedJobs(['open']);

  return null;
};

const runAndSettle = async (action) => {
  act(action);
  await advanceTime(0);
};

/** Connects, and then clears the request history. */
const renderConnected = async ({ listedJobIds } = {}) => {
  apiMock.onGet(/^\/(jobs|notifications)/).reply(200, {});
  const Subject = () => (
    <RealtimeProvider>
      <OpenScreens listedJobIds={listedJobIds} />
    </RealtimeProvider>
  );
  const result = await renderScreen(Subject, { user: createTeacher() });
  const socket = getLatestSocket();
  await runAndSettle(() => socket.acceptConnection());
  apiMock.resetHistory();

  return { ...result, socket };
};

const receiveEvent = (...args) => runAndSettle(() => getLatestSocket().receiveEvent(...args));

const countRequests = (url) => getRequests('get', url).length;

afterEach(() => focusManager.setFocused(undefined));

describe('the connection', () => {
  it('authenticates with the session token, over websocket only', async () => {
    const { socket } = await renderConnected();

    expect(socket).toMatchObject({
      origin: 'https://api.fantail.test',
      options: { path: '/socket.io', auth: { token: SESSION_TOKEN }, transports: ['websocket'] },
    });
  });

  it('keeps the open job among the 200 that it may watch', async () => {
    const listedJobIds = Array.from({ length: 250 }, (_, index) => `job-${index}`);

    const { socket } = await renderConnected({ listedJobIds });

    expect(socket.sentMessages).toEqual([
      ['jobs:watch', { jobIds: ['open', ...listedJobIds.slice(0, 199)] }],
    ]);
  });

  it('closes when the navigator unmounts', async () => {
    const { socket } = await renderConnected();

    screen.unmount();

    expect(socket.connected).toBe(false);
  });
});

describe('an event', () => {
  it.each(['job:new', 'application:updated', 'question:new', 'question:answered'])(
    '%s refetches the job, the list and the unread count at once',
    async (eventName) => {
      await renderConnected();

      await receiveEvent(eventName, { jobId: 'open' });

      expect(['/jobs/open', '/jobs', '/notifications/unread-count'].map(countRequests)).toEqual([
        1, 1, 1,
      ]);
    },
  );

  it('is merged with the rest of a burst into one more refetch', async () => {
    await renderConnected();

    for (let index = 0; index < 10; index += 1) {
      await receiveEvent('job:new', { jobId: `job-${index}` });
      await advanceTime(100);
    }
    await advanceTime(10_000);

    expect(countRequests('/jobs')).toBe(2);
  });

  it('refetches the open job at once during a burst for other jobs', async () => {
    await renderConnected();
    await receiveEvent('job:new', { jobId: 'other' });

    await receiveEvent('application:updated', { jobId: 'open' });

    expect(countRequests('/jobs/open')).toBe(1);
  });
});

describe('reconnection', () => {
  it.each(['transport close', 'io server disconnect'])('follows a %s', async (reason) => {
    const { socket } = await renderConnected();

    await runAndSettle(() => socket.loseConnection(reason));
    await advanceTime(1000);

    expect(socket.attemptCount).toBe(2);
  });

  it('waits longer after each refusal', async () => {
    const { socket } = await renderConnected();
    for (const delayMs of [1000, 2000, 4000]) {
      await runAndSettle(() => socket.refuseConnection('service_unavailable'));
      await advanceTime(delayMs);
    }

    await runAndSettle(() => socket.refuseConnection('service_unavailable'));
    await advanceTime(3999);

    expect(socket.attemptCount).toBe(4);
  });

  it('skips the delay on return to the foreground', async () => {
    const { socket } = await renderConnected();
    await runAndSettle(() => socket.loseConnection('ping timeout'));

    await runAndSettle(() => focusManager.setFocused(true));

    expect(socket.attemptCount).toBe(2);
  });

  it('starts as soon as the phone is back online', async () => {
    const { socket, setIsOnline } = await renderConnected();
    await setIsOnline(false);

    await setIsOnline(true);

    expect(getLatestSocket()).not.toBe(socket);
  });

  it('watches the same jobs again', async () => {
    const { socket } = await renderConnected();
    await runAndSettle(() => socket.loseConnection('transport close'));

    await runAndSettle(() => socket.acceptConnection());

    expect(socket.sentMessages.slice(1)).toEqual([['jobs:watch', { jobIds: ['open'] }]]);
  });

  it('refetches the open screens', async () => {
    const { socket } = await renderConnected();
    await runAndSettle(() => socket.loseConnection('transport close'));

    await runAndSettle(() => socket.acceptConnection());

    expect(['/jobs/open', '/jobs'].map(countRequests)).toEqual([1, 1]);
  });
});

describe('the current user', () => {
  it.each([
    [1, 'a server-side disconnect', (socket) => socket.loseConnection('io server disconnect')],
    [1, 'a refusal', (socket) => socket.refuseConnection('forbidden')],
    [0, 'a network failure', (socket) => socket.loseConnection('transport close')],
  ])('is refetched %i times after %s', async (expectedCount, _cause, endConnection) => {
    const { socket } = await renderConnected();

    await runAndSettle(() => endConnection(socket));

    expect(countRequests('/me')).toBe(expectedCount);
  });
});

describe('a push message', () => {
  it('is displayed', async () => {
    const { services } = await renderConnected();

    await receiveEvent('push', PUSH_MESSAGE, jest.fn());

    expect(services.pushGateway.displayNotification).toHaveBeenCalledWith(PUSH_MESSAGE);
  });

  it.each([true, false])('is acknowledged with the display result %s', async (isDisplayed) => {
    const { services } = await renderConnected();
    services.pushGateway.displayNotification.mockResolvedValue(isDisplayed);
    const acknowledge = jest.fn();

    await receiveEvent('push', PUSH_MESSAGE, acknowledge);

    expect(acknowledge.mock.calls).toEqual([[isDisplayed]]);
  });

  it('is acknowledged with false when displaying throws', async () => {
    const { services } = await renderConnected();
    services.pushGateway.displayNotification.mockRejectedValue(new Error('Invalid channel'));
    const acknowledge = jest.fn();

    await receiveEvent('push', PUSH_MESSAGE, acknowledge);

    expect(acknowledge.mock.calls).toEqual([[false]]);
  });
});

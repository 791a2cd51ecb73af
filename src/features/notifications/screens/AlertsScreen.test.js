import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  apiMock,
  createErrorReply,
  createPage,
  getRequests,
  keepPending,
} from '../../../../test/apiMock';
import { findButton } from '../../../../test/controls';
import { createProviderAdmin, createTeacher } from '../../../../test/factories/users';
import { renderScreen } from '../../../../test/renderScreen';
import AlertsBell from '../components/AlertsBell';
import AlertsScreen from './AlertsScreen';

const READ_AT = '2027-02-03T17:14:00.000Z';

const createNotification = (overrides) => ({
  id: 'notification-1',
  kind: 'confirmed',
  jobId: 'job-1',
  title: 'You’re booked',
  body: 'Little Kōwhai, Thu 4 Feb',
  createdAt: '2027-02-04T06:12:00+13:00',
  readAt: null,
  deliveries: [],
  ...overrides,
});

const mockNotifications = (notifications) => {
  const unreadCount = notifications.filter(({ readAt }) => readAt === null).length;
  apiMock.onGet('/notifications').reply(200, createPage(notifications));
  apiMock.onGet('/notifications/unread-count').reply(200, { unreadCount });
  apiMock.onPost(/\/read$/).reply(204);
};

const renderAlerts = (user = createTeacher()) =>
  renderScreen(AlertsScreen, { user, routeNames: ['Job'] });

describe('AlertsScreen', () => {
  it('groups alerts by the day in New Zealand', async () => {
    mockNotifications([
      createNotification(),
      createNotification({ id: 'notification-2', createdAt: '2027-02-03T23:59:00+13:00' }),
    ]);

    await renderAlerts();

    expect(await screen.findByText('Today')).toBeOnTheScreen();
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  it.each([
    ['2027-02-04T06:12:00+13:00', '3 min ago'],
    ['2027-02-03T16:40:00+13:00', '4:40 pm'],
  ])('shows createdAt=%s as %j', async (createdAt, expectedTime) => {
    mockNotifications([createNotification({ createdAt })]);

    await renderAlerts();

    expect(await screen.findByText(expectedTime)).toBeOnTheScreen();
  });

  it('tells a screen reader that an alert is unread', async () => {
    mockNotifications([createNotification()]);

    await renderAlerts();

    expect(await findButton(/^Unread\. You’re booked/)).toBeOnTheScreen();
  });

  it("opens a pressed alert's job", async () => {
    mockNotifications([createNotification({ readAt: READ_AT })]);
    const { getCurrentRoute } = await renderAlerts();

    await userEvent.press(await findButton(/You’re booked/));

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({ name: 'Job', params: { jobId: 'job-1' } }),
    );
  });

  it('marks a pressed alert read', async () => {
    mockNotifications([createNotification({ jobId: null })]);
    await renderAlerts();
    await screen.findByText('1 unread');
    mockNotifications([createNotification({ jobId: null, readAt: READ_AT })]);

    await userEvent.press(await findButton(/You’re booked/));

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
    expect(getRequests('post', '/notifications/notification-1/read')).toHaveLength(1);
  });

  it('marks all read', async () => {
    mockNotifications([createNotification()]);
    await renderAlerts();
    const button = await findButton('Mark all read');
    mockNotifications([createNotification({ readAt: READ_AT })]);

    await userEvent.press(button);

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
    expect(getRequests('post', '/notifications/read')).toHaveLength(1);
  });

  it('disables Mark all read offline, with the reason', async () => {
    mockNotifications([createNotification()]);
    const { setIsOnline } = await renderAlerts();
    await findButton('Mark all read');

    await setIsOnline(false);

    expect(await findButton('Mark all read')).toBeDisabled();
    expect(screen.getByText(/Reconnect to mark alerts read/)).toBeOnTheScreen();
  });

  it('gives an admin a way back', async () => {
    mockNotifications([]);
    const { getCurrentRoute } = await renderAlerts(createProviderAdmin());

    await userEvent.press(await findButton('Back'));

    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  });

  it('shows a skeleton while loading', async () => {
    apiMock.onGet('/notifications').reply(keepPending);

    await renderAlerts();

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('explains an empty history', async () => {
    mockNotifications([]);

    await renderAlerts();

    expect(await screen.findByRole('heading', { name: 'No alerts yet' })).toBeOnTheScreen();
  });

  it('loads the alerts on Retry after a failure', async () => {
    apiMock.onGet('/notifications').reply(...createErrorReply(429, 'rate_limited'));
    await renderAlerts();
    const retryButton = await findButton('Retry');
    mockNotifications([createNotification()]);

    await userEvent.press(retryButton);

    expect(await findButton(/You’re booked/)).toBeOnTheScreen();
  });
});

describe('AlertsBell', () => {
  it('opens Alerts from a button named with the unread count', async () => {
    mockNotifications([createNotification()]);
    const { getCurrentRoute } = await renderScreen(AlertsBell, {
      user: createProviderAdmin(),
      routeNames: ['Alerts'],
    });

    await userEvent.press(await findButton('Alerts, 1 unread'));

    await waitFor(() => expect(getCurrentRoute().name).toBe('Alerts'));
  });
});

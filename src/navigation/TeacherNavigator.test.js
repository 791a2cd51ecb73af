import { act, screen, userEvent } from '@testing-library/react-native';

import { apiMock, createPage } from '../../test/apiMock';
import { pressButton } from '../../test/controls';
import { createApplication, createBookedJob, createTeacherJob } from '../../test/factories/jobs';
import { createTeacher } from '../../test/factories/users';
import { getLatestSocket } from '../../test/fakeSocket';
import { closeApp, renderApp } from '../../test/renderApp';
import { advanceTime } from '../../test/renderWithProviders';
import JobCard from '../features/teacher/components/JobCard';

// Records each render of the real component.
jest.mock('../features/teacher/components/JobCard', () => jest.fn());

beforeEach(() => {
  JobCard.mockImplementation(jest.requireActual('../features/teacher/components/JobCard').default);
});

describe('TeacherNavigator', () => {
  it('re-renders only the job that a realtime event changed', async () => {
    const [first, second, third] = ['first', 'second', 'third'].map((id) =>
      createTeacherJob({ id }),
    );
    apiMock.onGet('/jobs').reply(200, createPage([first, second, third]));
    await renderApp({ user: createTeacher() });
    await screen.findAllByText('Under 2s');
    const invitedJob = createTeacherJob({
      id: 'second',
      teacherView: { application: createApplication() },
    });
    apiMock.onGet('/jobs').reply(200, createPage([first, invitedJob, third]));
    JobCard.mockClear();

    act(() => getLatestSocket().receiveEvent('application:updated', { jobId: 'second' }));
    await screen.findByText('Invited');

    expect(JobCard.mock.calls.map(([{ job }]) => job.id)).toEqual(['second']);
  });

  it('opens a listed job after an offline restart, with Apply disabled', async () => {
    apiMock.onGet('/jobs').reply(200, createPage([createTeacherJob()]));
    const { services } = await renderApp({ user: createTeacher() });
    await screen.findByText('Under 2s');
    await closeApp();
    services.connectivity.setIsOnline(false);
    await renderApp({ services });

    await userEvent.press(await screen.findByRole('button', { name: /Little Kōwhai/ }));

    expect(await screen.findByText('You’re offline. Reconnect to apply.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  it('closes an open sheet when a notification opens a job', async () => {
    const { services } = await renderApp({ user: createTeacher() });
    await pressButton('Your account');
    await pressButton(/Delete account/);
    await screen.findByText('Delete your account?');

    act(() => services.pushGateway.emitPress({ jobId: createTeacherJob().id }));
    await advanceTime(1000);

    expect(screen.queryByText('Delete your account?')).not.toBeOnTheScreen();
  });

  it('opens a listed booking’s address while offline', async () => {
    const job = createBookedJob();
    apiMock
      .onGet('/bookings')
      .reply(200, { ...createPage([{ jobId: job.id, job }]), totalMinutes: 480 });
    const { setIsOnline } = await renderApp({ user: createTeacher() });
    await userEvent.press(await screen.findByLabelText('My bookings'));
    const bookingCard = await screen.findByRole('button', { name: /Little Kōwhai/ });
    await setIsOnline(false);

    await userEvent.press(bookingCard);

    expect(await screen.findByText('12 Williamson Avenue, Grey Lynn')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import JobScreen from '../src/features/teacher/screens/JobScreen';
import { apiMock, createPage } from './apiMock';
import { createTeacher } from './factories/users';
import { renderScreen } from './renderScreen';

/** Sets the response to every later request for `job`. */
export const mockJob = (job) => {
  apiMock.onGet(`/jobs/${job.id}`).reply(200, job);
  apiMock.onGet(`/jobs/${job.id}/questions`).reply(200, createPage([]));
};

/** Renders the teacher's job screen, and waits until `job` has loaded. */
export const renderTeacherJob = async (job, { user = createTeacher() } = {}) => {
  mockJob(job);
  const result = await renderScreen(JobScreen, { user, params: { jobId: job.id } });
  await screen.findByRole('heading', { name: job.organisation.name });

  return result;
};

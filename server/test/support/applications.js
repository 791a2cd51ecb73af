import { readBody, readItems } from './api-client.js';
import { applyForJob, bookTeacher, inviteTeacher, publishJob } from './jobs.js';
import { createAdmin, createTeacher } from './people.js';

/** `action` is accept, decline, withdraw, confirm or release. Resolves to the response. */
export const sendAction = (user, application, action, body) =>
  user.api.post(`/applications/${application.id}/${action}`).send(body);

/** As `sendAction`, for an action that must succeed. Resolves to the application. */
export const runAction = (user, application, action, body) =>
  readBody(sendAction(user, application, action, body));

export async function reloadApplication(admin, { id, jobId }) {
  const applications = await readItems(admin.api.get(`/jobs/${jobId}/applications`));
  return applications.find((application) => application.id === id);
}

const APPLICATION_FACTORIES = {
  none: () => null,
  invited: inviteTeacher,
  applied: (_admin, job, teacher) => applyForJob(teacher, job),
  accepted: async (admin, job, teacher) =>
    runAction(teacher, await inviteTeacher(admin, job, teacher), 'accept'),
  declined: async (admin, job, teacher) =>
    runAction(teacher, await inviteTeacher(admin, job, teacher), 'decline'),
  confirmed: bookTeacher,
  withdrawn: async (_admin, job, teacher) =>
    runAction(teacher, await applyForJob(teacher, job), 'withdraw'),
  lost: async (admin, job, teacher) => {
    const application = await applyForJob(teacher, job);
    await runAction(admin, await bookTeacher(admin, job, await createTeacher()), 'release');
    return reloadApplication(admin, application);
  },
};

/** A new admin, job and teacher, with an application in `state`. Only `confirmed` fills the job. */
export async function createApplication(state, jobValues) {
  const admin = await createAdmin();
  const teacher = await createTeacher();
  const job = await publishJob(admin, jobValues);
  const application = await APPLICATION_FACTORIES[state](admin, job, teacher);
  return { admin, teacher, job, application };
}

import { readBody, readItems } from './api-client.js';
import { publishJob } from './jobs.js';
import { createAdmin, createTeacher } from './people.js';

export const askQuestion = (user, job, text = 'Is lunch provided?') =>
  readBody(user.api.post(`/jobs/${job.id}/questions`).send({ text }));

export const updateQuestion = (admin, question, changes) =>
  readBody(admin.api.patch(`/questions/${question.id}`).send(changes));

export const listQuestions = (user, job) => readItems(user.api.get(`/jobs/${job.id}/questions`));

/** An open job with one unanswered question from `teacher`. */
export async function createJobWithQuestion(text) {
  const admin = await createAdmin();
  const teacher = await createTeacher();
  const job = await publishJob(admin);
  return { admin, teacher, job, question: await askQuestion(teacher, job, text) };
}

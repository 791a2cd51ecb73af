import { and, eq, getTableColumns, not, or } from 'drizzle-orm';

import { getVisibleName } from '../database/expressions.js';
import { Keyset } from '../database/keyset.js';
import { Repository } from '../database/repository.js';
import { providerAdmins, questions, users } from '../database/tables/index.js';

const pinnedThenNewest = new Keyset('desc', [questions.pinned, questions.sequence]);

export class QuestionsRepository extends Repository {
  async insertQuestion(values) {
    const [{ id }] = await this.orm
      .insert(questions)
      .values(values)
      .returning({ id: questions.id });
    return this.findQuestion(id);
  }

  async updateQuestion(questionId, values) {
    await this.orm.update(questions).set(values).where(eq(questions.id, questionId));
    return this.findQuestion(questionId);
  }

  async findQuestion(questionId) {
    const [question] = await this.#selectQuestions().where(eq(questions.id, questionId));
    return question;
  }

  async findDuplicate({ jobId, askedBy, text }) {
    const [question] = await this.#selectQuestions().where(
      and(eq(questions.jobId, jobId), eq(questions.askedBy, askedBy), eq(questions.text, text)),
    );
    return question;
  }

  listQuestions(account, jobId, page) {
    const isVisible =
      account.role === 'teacher'
        ? or(not(questions.hidden), eq(questions.askedBy, account.id))
        : undefined;
    return pinnedThenNewest.fetchPage(
      this.#selectQuestions(),
      and(eq(questions.jobId, jobId), isVisible),
      page,
    );
  }

  #selectQuestions() {
    return this.orm
      .select({
        ...getTableColumns(questions),
        askerName: getVisibleName(users),
        askerRole: users.role,
        askerOrganisationId: providerAdmins.organisationId,
        sortKey: pinnedThenNewest.sortKey,
      })
      .from(questions)
      .innerJoin(users, eq(users.id, questions.askedBy))
      .leftJoin(providerAdmins, eq(providerAdmins.userId, users.id));
  }
}

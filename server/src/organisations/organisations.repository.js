import { and, eq, inArray, ne, sql } from 'drizzle-orm';

import { ACTIVE_JOB_STATES } from '../common/enums.js';
import { Repository } from '../database/repository.js';
import { jobs, organisations } from '../database/tables/index.js';

export class OrganisationsRepository extends Repository {
  async insertOrganisation(values) {
    const [organisation] = await this.orm.insert(organisations).values(values).returning();
    return organisation;
  }

  async findOrganisation(organisationId) {
    const [organisation] = await this.orm
      .select()
      .from(organisations)
      .where(eq(organisations.id, organisationId));
    return organisation;
  }

  updateOrganisation(organisationId, values) {
    return this.updateRows(organisations, eq(organisations.id, organisationId), values);
  }

  /** Whether a verified organisation other than `id` holds the licence number. */
  async isLicenceTaken({ id, type, licenceNo }) {
    const condition = and(
      eq(organisations.status, 'verified'),
      eq(organisations.type, type),
      sql`fold_licence_no(${organisations.licenceNo}) = fold_licence_no(${licenceNo})`,
      id && ne(organisations.id, id),
    );
    return (await this.orm.$count(organisations, condition)) > 0;
  }

  async listActiveJobIds(organisationId) {
    const rows = await this.orm
      .select({ id: jobs.id })
      .from(jobs)
      .where(and(eq(jobs.organisationId, organisationId), inArray(jobs.state, ACTIVE_JOB_STATES)));
    return rows.map(({ id }) => id);
  }
}

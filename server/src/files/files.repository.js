import { and, eq, exists, getTableColumns, lt, ne, not, sql } from 'drizzle-orm';

import { isKnownToOrganisation } from '../database/expressions.js';
import { Repository } from '../database/repository.js';
import { files, teacherProfiles, users, verificationDocs } from '../database/tables/index.js';

export class FilesRepository extends Repository {
  async insertFile(values) {
    const [file] = await this.orm.insert(files).values(values).returning();
    return file;
  }

  measureDailyUploads(ownerId, now) {
    return this.measureDailyUsage(files, eq(files.ownerId, ownerId), now);
  }

  /** `isSharedPhoto` tells whether it is the photo of a teacher known to `organisationId`. */
  async findFile(fileId, organisationId = null) {
    const isSharedPhoto = and(
      this.#isPhoto(),
      not(this.#isDocument()),
      isKnownToOrganisation(files.ownerId, organisationId),
    );
    const [file] = await this.orm
      .select({
        ...getTableColumns(files),
        checkKind: sql`(select kind from ${verificationDocs} where file_id = ${files.id} limit 1)`,
        isPhoto: this.#isPhoto(),
        isSharedPhoto,
      })
      .from(files)
      .innerJoin(users, and(eq(users.id, files.ownerId), ne(users.status, 'deleted')))
      .where(eq(files.id, fileId));
    return file;
  }

  listUnattachedFiles(cutoff) {
    return this.orm
      .select({ id: files.id, ownerId: files.ownerId })
      .from(files)
      .where(and(lt(files.createdAt, cutoff), this.#isUnattached()));
  }

  /** Returns false if the file has been attached or deleted since it was listed. */
  async deleteUnattachedFile(fileId) {
    const { rowCount } = await this.orm
      .delete(files)
      .where(and(eq(files.id, fileId), this.#isUnattached()));
    return rowCount > 0;
  }

  #isUnattached() {
    return and(not(this.#isPhoto()), not(this.#isDocument()));
  }

  #isPhoto() {
    return exists(sql`(select from ${teacherProfiles} where photo_id = ${files.id})`);
  }

  #isDocument() {
    return exists(sql`(select from ${verificationDocs} where file_id = ${files.id})`);
  }
}

import { Dependencies, Injectable } from '@nestjs/common';
import { millisecondsInDay } from 'date-fns/constants';

import { Access } from '../common/access.js';
import { FieldError, NotFoundError } from '../common/api-error.js';
import { attemptEach } from '../common/attempt-each.js';
import { Clock } from '../common/clock.js';
import { assertWithinDailyLimit } from '../common/daily-limit.js';
import { Database } from '../database/database.js';
import { Queue } from '../tasks/queues.js';
import { TasksService } from '../tasks/tasks.service.js';
import { AuditRepository } from '../users/audit.repository.js';
import { UsersService } from '../users/users.service.js';
import { FileStore } from './file-store.js';
import { FilesRepository } from './files.repository.js';
import { sanitiseUpload } from './sanitise-upload.js';

const DAILY_UPLOAD_LIMIT = { code: 'upload_limit_reached', limit: 30 };
const UNATTACHED_LIFETIME_MS = 7 * millisecondsInDay;

const canReadFile = (account, file) =>
  file.ownerId === account.id ||
  (Access.VERIFIER.isAllowed(account) && (file.checkKind !== null || file.isPhoto)) ||
  (Access.ADMIN.isAllowed(account) && file.isSharedPhoto);

@Injectable()
@Dependencies(
  FilesRepository,
  FileStore,
  UsersService,
  AuditRepository,
  TasksService,
  Database,
  Clock,
)
export class FilesService {
  constructor(
    filesRepository,
    fileStore,
    usersService,
    auditRepository,
    tasksService,
    database,
    clock,
  ) {
    this.filesRepository = filesRepository;
    this.fileStore = fileStore;
    this.usersService = usersService;
    this.auditRepository = auditRepository;
    this.database = database;
    this.clock = clock;
    tasksService.registerHandler(Queue.DELETE_UNATTACHED_FILES, () => this.deleteUnattachedFiles());
  }

  /** The row commits only after the content is written, so a failed write leaves no record. */
  async uploadFile(account, upload) {
    // Checked before the costly decoding, and again under the lock for parallel uploads.
    await this.#assertWithinUploadLimit(account.id);
    const { name, contentType, content } = await sanitiseUpload(upload);
    return this.database.runInTransaction(async () => {
      await this.usersService.lockCaller(account);
      await this.#assertWithinUploadLimit(account.id);
      const file = await this.filesRepository.insertFile({
        ownerId: account.id,
        name,
        contentType,
        createdAt: this.clock.getCurrentTime(),
      });
      await this.fileStore.writeContent(file, content);
      return file;
    });
  }

  async downloadFile(account, fileId) {
    const file = await this.filesRepository.findFile(fileId, account.organisationId);
    if (!file || !canReadFile(account, file)) {
      throw new NotFoundError('File', fileId);
    }
    if (file.checkKind && file.ownerId !== account.id) {
      await this.auditRepository.insertEntry({
        subjectId: file.ownerId,
        actorId: account.id,
        action: 'document_viewed',
        checkKind: file.checkKind,
        createdAt: this.clock.getCurrentTime(),
      });
    }
    return { ...file, content: await this.fileStore.readContent(file) };
  }

  /** Returns the file that the request's `field` attaches, which must be the caller's own. */
  async getOwnFile(userId, fileId, field) {
    const file = await this.filesRepository.findFile(fileId);
    if (file?.ownerId !== userId) {
      throw new FieldError(
        field,
        `${field} names no file uploaded by the caller`,
        'file_not_found',
      );
    }
    return file;
  }

  async assertOwnImage(userId, fileId, field) {
    const { contentType } = await this.getOwnFile(userId, fileId, field);
    if (!contentType.startsWith('image/')) {
      throw new FieldError(field, `${field} names a file of type ${contentType}, not an image`);
    }
  }

  async deleteUnattachedFiles() {
    const cutoff = new Date(this.clock.getCurrentTime() - UNATTACHED_LIFETIME_MS);
    await attemptEach(await this.filesRepository.listUnattachedFiles(cutoff), (file) =>
      this.database.runInTransaction(async () => {
        if (await this.filesRepository.deleteUnattachedFile(file.id)) {
          await this.fileStore.deleteContent(file);
        }
      }),
    );
  }

  async #assertWithinUploadLimit(userId) {
    const now = this.clock.getCurrentTime();
    const usage = await this.filesRepository.measureDailyUploads(userId, now);
    assertWithinDailyLimit(DAILY_UPLOAD_LIMIT, usage, now);
  }
}

import { Dependencies, Injectable } from '@nestjs/common';

import { ConflictError, ForbiddenError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { FilesService } from '../files/files.service.js';
import { OrganisationsService } from '../organisations/organisations.service.js';
import { AuditRepository } from '../users/audit.repository.js';
import { findLatestCheck, listRequiredCheckKinds } from '../users/checks.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import { ChecksRepository } from '../verification/checks.repository.js';

/** What a user sends to the verifiers. */
@Injectable()
@Dependencies(
  ChecksRepository,
  UsersRepository,
  UsersService,
  AuditRepository,
  FilesService,
  OrganisationsService,
  Database,
  Clock,
)
export class SubmissionsService {
  constructor(
    checksRepository,
    usersRepository,
    usersService,
    auditRepository,
    filesService,
    organisationsService,
    database,
    clock,
  ) {
    this.checksRepository = checksRepository;
    this.usersRepository = usersRepository;
    this.usersService = usersService;
    this.auditRepository = auditRepository;
    this.filesService = filesService;
    this.organisationsService = organisationsService;
    this.database = database;
    this.clock = clock;
  }

  /** Gives the locked user a role and opens their checks. */
  async submitProfile(userId, { role, displayName, phone, qualified, documents }) {
    const now = this.clock.getCurrentTime();
    // A member removed from a team still has the checks of their earlier role.
    await this.checksRepository.deleteAllChecks(userId);
    for (const kind of listRequiredCheckKinds(qualified)) {
      const fileId = documents.find((document) => document.kind === kind)?.fileId;
      const upload = fileId ? await this.#describeUpload(userId, fileId, 'documents') : {};
      await this.checksRepository.resetCheck(userId, kind, upload);
    }
    await this.usersRepository.reviseUser(userId, {
      role,
      displayName,
      phone,
      verifierNote: null,
      vettingConsentAt: now,
      submittedAt: now,
    });
    await this.#recordAction(userId, 'submitted');
  }

  /** Adds or replaces a document. A verified user can only renew their police vet. */
  attachDocument(account, kind, fileId) {
    const isReplacement = account.status === 'verified';
    if (account.role === 'verifier' || (isReplacement && kind !== 'police_vet')) {
      throw new ForbiddenError(
        `kind=${kind} is denied to role=${account.role} status=${account.status}`,
      );
    }
    return this.database.runInTransaction(async () => {
      await this.usersService.lockCaller(account);
      const check = findLatestCheck(await this.usersRepository.listChecks(account.id), kind);
      if (check.fileId !== fileId) {
        const upload = await this.#describeUpload(account.id, fileId, 'fileId');
        await this.checksRepository.resetCheck(account.id, kind, { isReplacement, ...upload });
        await this.usersRepository.reviseUser(
          account.id,
          isReplacement ? { submittedAt: upload.uploadedAt } : {},
        );
        await this.#recordAction(account.id, 'document_uploaded', kind);
      }
      return this.usersService.getUser(account.id);
    });
  }

  resubmitProfile(account) {
    return this.database.runInTransaction(async () => {
      const { id, status, organisation } = await this.usersService.lockCaller(account);
      if (status === 'verified') {
        throw new ConflictError('already_decided', 'The caller has status=verified');
      }
      if (status === 'rejected') {
        const submittedAt = this.clock.getCurrentTime();
        await this.usersRepository.reviseUser(id, {
          status: 'pending',
          verifierNote: null,
          isResubmitted: true,
          submittedAt,
        });
        await this.#recordAction(id, 'resubmitted');
      }
      if (organisation?.status === 'rejected') {
        await this.organisationsService.updateOrganisation(organisation.id, { status: 'pending' });
      }
      return this.usersService.getUser(id);
    });
  }

  async #describeUpload(userId, fileId, field) {
    await this.filesService.getOwnFile(userId, fileId, field);
    return { fileId, uploadedAt: this.clock.getCurrentTime() };
  }

  #recordAction(userId, action, checkKind) {
    const createdAt = this.clock.getCurrentTime();
    return this.auditRepository.insertEntry({
      subjectId: userId,
      actorId: userId,
      action,
      checkKind,
      createdAt,
    });
  }
}

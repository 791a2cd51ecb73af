import { Dependencies, Injectable } from '@nestjs/common';

import { attemptEach } from '../common/attempt-each.js';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { FileStore } from '../files/file-store.js';
import { Queue } from '../tasks/queues.js';
import { TasksService } from '../tasks/tasks.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { PurgeRepository } from './purge.repository.js';

@Injectable()
@Dependencies(PurgeRepository, UsersRepository, FileStore, TasksService, Database, Clock)
export class PurgeService {
  constructor(purgeRepository, usersRepository, fileStore, tasksService, database, clock) {
    this.purgeRepository = purgeRepository;
    this.usersRepository = usersRepository;
    this.fileStore = fileStore;
    this.database = database;
    this.clock = clock;
    tasksService.registerHandler(Queue.PURGE_DELETED_USERS, () => this.purgeDeletedUsers());
  }

  async purgeDeletedUsers() {
    const userIds = await this.purgeRepository.listUnpurgedUserIds();
    await attemptEach(userIds, (userId) => this.#purgeUser(userId));
  }

  /** Files go first: a user is marked purged only once nothing of theirs remains. */
  async #purgeUser(userId) {
    await this.fileStore.deleteOwnerDirectory(userId);
    await this.database.runInTransaction(async () => {
      const { organisation } = await this.usersRepository.lockProfile(userId);
      await this.purgeRepository.clearAdminText(userId, organisation?.id);
      await this.purgeRepository.purgeUser(userId, this.clock.getCurrentTime());
      if (organisation) {
        await this.purgeRepository.purgeOrganisationWithoutMembers(organisation.id);
      }
    });
  }
}

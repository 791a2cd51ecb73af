import { Dependencies, Injectable } from '@nestjs/common';

import { EventsService } from '../events/events.service.js';
import { UsersRepository } from '../users/users.repository.js';

@Injectable()
@Dependencies(EventsService, UsersRepository)
export class JobEventsService {
  constructor(eventsService, usersRepository) {
    this.eventsService = eventsService;
    this.usersRepository = usersRepository;
  }

  /** Emits to the job's room, its organisation's admins and `userIds`. */
  async emitEvent(eventName, job, userIds = []) {
    const adminIds = await this.usersRepository.listVerifiedAdminIds(job.organisationId);
    this.eventsService.emitJobEvent(eventName, job.id, [...adminIds, ...userIds]);
  }
}

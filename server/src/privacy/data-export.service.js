import { Dependencies, Injectable } from '@nestjs/common';

import { Access } from '../common/access.js';
import { UsersService } from '../users/users.service.js';
import { DataExportRepository } from './data-export.repository.js';

/** Colleagues can edit a job's notes, so its author reads them only while an admin there. */
function presentPostedJob(account, job) {
  const isReadable =
    Access.ADMIN.isAllowed(account) && job.organisationId === account.organisationId;
  return isReadable ? job : { ...job, notes: null };
}

@Injectable()
@Dependencies(DataExportRepository, UsersService)
export class DataExportService {
  constructor(dataExportRepository, usersService) {
    this.dataExportRepository = dataExportRepository;
    this.usersService = usersService;
  }

  async exportData(account) {
    const records = await this.dataExportRepository.listUserRecords(account.id);
    return {
      ...records,
      profile: await this.usersService.getUser(account.id),
      postedJobs: records.postedJobs.map((job) => presentPostedJob(account, job)),
    };
  }
}

import { Dependencies, Injectable } from '@nestjs/common';

import { UsersService } from '../users/users.service.js';
import { DataExportRepository } from './data-export.repository.js';

@Injectable()
@Dependencies(DataExportRepository, UsersService)
export class DataExportService {
  constructor(dataExportRepository, usersService) {
    this.dataExportRepository = dataExportRepository;
    this.usersService = usersService;
  }

  async exportData({ id }) {
    const profile = await this.usersService.getUser(id);
    return { profile, ...(await this.dataExportRepository.listUserRecords(id)) };
  }
}

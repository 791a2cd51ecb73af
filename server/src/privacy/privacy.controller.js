import { Bind, Controller, Delete, Dependencies, Get } from '@nestjs/common';

import { Access } from '../common/access.js';
import { CurrentAccount, Endpoint } from '../common/decorators.js';
import { DataExportService } from './data-export.service.js';
import { DeletionService } from './deletion.service.js';
import { dataExportSchema } from './privacy.schemas.js';

@Controller()
@Dependencies(DataExportService, DeletionService)
export class PrivacyController {
  constructor(dataExportService, deletionService) {
    this.dataExportService = dataExportService;
    this.deletionService = deletionService;
  }

  @Get('me/export')
  @Endpoint({
    summary: "Export the caller's personal data",
    access: Access.SIGNED_IN,
    response: dataExportSchema,
  })
  @Bind(CurrentAccount())
  exportData(account) {
    return this.dataExportService.exportData(account);
  }

  @Delete('me')
  @Endpoint({ summary: "Delete the caller's account", access: Access.SIGNED_IN, status: 204 })
  @Bind(CurrentAccount())
  deleteAccount(account) {
    return this.deletionService.deleteAccount(account.id);
  }
}

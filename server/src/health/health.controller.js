import { Controller, Dependencies, Get } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { Access } from '../common/access.js';
import { Endpoint } from '../common/decorators.js';
import { Database } from '../database/database.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

@Controller('health')
@Dependencies(Database)
export class HealthController {
  constructor(database) {
    this.database = database;
  }

  @Get()
  @Endpoint({
    summary: 'Check that the database answers',
    access: Access.PUBLIC,
    response: healthSchema,
  })
  async getHealth() {
    await this.database.orm.execute(sql`select 1`);
    return { status: 'ok' };
  }
}

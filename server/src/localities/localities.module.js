import { Module } from '@nestjs/common';

import { LocalitiesRepository } from './localities.repository.js';
import { LocalitiesService } from './localities.service.js';

@Module({ providers: [LocalitiesRepository, LocalitiesService], exports: [LocalitiesService] })
export class LocalitiesModule {}

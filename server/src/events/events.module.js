import { Global, Module } from '@nestjs/common';

import { EventsService } from './events.service.js';
import { SocketServer } from './socket-server.js';

@Global()
@Module({ providers: [EventsService, SocketServer], exports: [EventsService, SocketServer] })
export class EventsModule {}

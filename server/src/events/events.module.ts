import { Module } from '@nestjs/common';
import { ChangeListener } from './change-listener';
import { EventsController } from './events.controller';
import { EventsService } from './events.service';

@Module({ controllers: [EventsController], providers: [ChangeListener, EventsService] })
export class EventsModule {}

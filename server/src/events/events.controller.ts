import { Controller, Req, Sse, type MessageEvent } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import { Observable } from 'rxjs';
import type { AuthenticatedRequest } from '../auth/authenticated-request';
import { EventsService } from './events.service';

@ApiBearerAuth()
@Controller('events')
export class EventsController {
  constructor(private readonly events: EventsService) {}

  @Sse()
  @ApiProduces('text/event-stream')
  @ApiOkResponse({ type: String, description: 'Events named `changed`, `heartbeat` and `close`.' })
  streamEvents(@Req() request: AuthenticatedRequest): Observable<MessageEvent> {
    return this.events.streamEvents(request.user, request.tokenExpiresAtMs);
  }
}

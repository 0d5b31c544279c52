import { Controller, Get } from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import { CurrentUser } from '../auth/authenticated-request';
import { assertManager } from '../sync/write-rules';
import { SyncTimeDto } from './dto/sync-time.dto';
import { User } from './entities/user.entity';
import { UsersService } from './users.service';

@ApiBearerAuth()
@Controller('users')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get('sync-times')
  listSyncTimes(@CurrentUser() user: User): Promise<SyncTimeDto[]> {
    assertManager(user);
    return this.users.listSyncTimes(user.establishmentId);
  }
}

import { Controller, Get, UseGuards } from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import { CurrentUser } from '../auth/authenticated-request';
import { ManagerGuard } from '../auth/manager.guard';
import { SyncTimeDto } from './dto/sync-time.dto';
import { User } from './entities/user.entity';
import { UsersService } from './users.service';

@ApiBearerAuth()
@Controller('users')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get('sync-times')
  @UseGuards(ManagerGuard)
  listSyncTimes(@CurrentUser() user: User): Promise<SyncTimeDto[]> {
    return this.users.listSyncTimes(user.establishmentId);
  }
}

import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import { CurrentUser } from '../auth/authenticated-request';
import { User } from '../users/entities/user.entity';
import { ChangesService } from './changes.service';
import { PullQueryDto, PullResponseDto } from './dto/pull.dto';
import { PushRequestDto, PushResponseDto } from './dto/push.dto';
import { OperationsService } from './operations.service';

@ApiBearerAuth()
@Controller()
export class SyncController {
  constructor(
    private readonly operations: OperationsService,
    private readonly changes: ChangesService,
  ) {}

  @Post('ops')
  @HttpCode(HttpStatus.OK)
  async pushOperations(
    @CurrentUser() user: User,
    @Body() body: PushRequestDto,
  ): Promise<PushResponseDto> {
    return { results: await this.operations.applyOperations(user, body.ops) };
  }

  @Get('sync')
  pullChanges(@CurrentUser() user: User, @Query() query: PullQueryDto): Promise<PullResponseDto> {
    return this.changes.pullChanges(user, query.since);
  }
}

import { Controller, Post, UseGuards } from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import { CurrentUser } from '../auth/authenticated-request';
import { ManagerGuard } from '../auth/manager.guard';
import { User } from '../users/entities/user.entity';
import { InviteCodeDto } from './dto/invite-code.dto';
import { InviteCodesService } from './invite-codes.service';

@ApiBearerAuth()
@Controller('establishment')
export class EstablishmentsController {
  constructor(private readonly inviteCodes: InviteCodesService) {}

  @Post('invite-code')
  @UseGuards(ManagerGuard)
  async renewInviteCode(@CurrentUser() user: User): Promise<InviteCodeDto> {
    return { inviteCode: await this.inviteCodes.renewCode(user) };
  }
}

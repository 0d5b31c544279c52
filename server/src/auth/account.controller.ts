import { Body, Controller, HttpCode, HttpStatus, Post, Req, UseGuards } from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import { ThrottlerGuard } from '@nestjs/throttler';
import { User } from '../users/entities/user.entity';
import { AccountService } from './account.service';
import { CurrentUser, type AuthenticatedRequest } from './authenticated-request';
import { CurrentPasswordDto, PasswordChangeDto } from './dto/password.dto';

@ApiBearerAuth()
@UseGuards(ThrottlerGuard)
@Controller('account')
export class AccountController {
  constructor(private readonly account: AccountService) {}

  @Post('password')
  @HttpCode(HttpStatus.NO_CONTENT)
  changePassword(
    @Req() request: AuthenticatedRequest,
    @Body() body: PasswordChangeDto,
  ): Promise<void> {
    return this.account.changePassword(request.user, request.sessionId, body);
  }

  @Post('deletion')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteAccount(@CurrentUser() user: User, @Body() body: CurrentPasswordDto): Promise<void> {
    return this.account.deleteAccount(user, body.currentPassword);
  }
}

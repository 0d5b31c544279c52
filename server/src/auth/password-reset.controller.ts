import { Body, Controller, HttpCode, HttpStatus, Post, UseGuards } from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import { ThrottlerGuard } from '@nestjs/throttler';
import { User } from '../users/entities/user.entity';
import { CurrentUser, Public } from './authenticated-request';
import { EmailDto } from './dto/credentials.dto';
import { MemberDto, PasswordResetDto, ResetCodeDto, ResetMailDto } from './dto/password.dto';
import { SessionDto } from './dto/session.dto';
import { ManagerGuard } from './manager.guard';
import { PasswordResetService } from './password-reset.service';
import { ResetCodesService } from './reset-codes.service';

@UseGuards(ThrottlerGuard)
@Controller('auth')
export class PasswordResetController {
  constructor(
    private readonly resetCodes: ResetCodesService,
    private readonly passwordReset: PasswordResetService,
  ) {}

  @ApiBearerAuth()
  @Post('reset-codes')
  @UseGuards(ManagerGuard)
  issueResetCode(@CurrentUser() user: User, @Body() body: MemberDto): Promise<ResetCodeDto> {
    return this.resetCodes.issueForStaff(user, body.userId);
  }

  @Public()
  @Post('reset-mail')
  @HttpCode(HttpStatus.OK)
  sendResetMail(@Body() body: EmailDto): Promise<ResetMailDto> {
    return this.passwordReset.sendResetMail(body.email);
  }

  @Public()
  @Post('reset-password')
  @HttpCode(HttpStatus.OK)
  resetPassword(@Body() body: PasswordResetDto): Promise<SessionDto> {
    return this.passwordReset.resetPassword(body);
  }
}

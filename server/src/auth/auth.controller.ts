import { Body, Controller, HttpCode, HttpStatus, Post, UseGuards } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { AuthService } from './auth.service';
import { Public } from './authenticated-request';
import { SignInDto, SignUpDto } from './dto/credentials.dto';
import { SessionDto, SessionTokenDto } from './dto/session.dto';
import { TokensService } from './tokens.service';

@Public()
@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly tokens: TokensService,
  ) {}

  @Post('signup')
  @UseGuards(ThrottlerGuard)
  signUp(@Body() body: SignUpDto): Promise<SessionDto> {
    return this.auth.signUp(body);
  }

  @Post('login')
  @HttpCode(HttpStatus.OK)
  @UseGuards(ThrottlerGuard)
  signIn(@Body() body: SignInDto): Promise<SessionDto> {
    return this.auth.signIn(body);
  }

  @Post('refresh')
  @HttpCode(HttpStatus.OK)
  renewSession(@Body() body: SessionTokenDto): Promise<SessionDto> {
    return this.tokens.renewSession(body.refreshToken);
  }

  @Post('logout')
  @HttpCode(HttpStatus.NO_CONTENT)
  signOut(@Body() body: SessionTokenDto): Promise<void> {
    return this.tokens.endSession(body.refreshToken);
  }
}

import { Global, Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { Environment, validateEnvironment } from '../config/environment';
import { Clock } from './clock';

@Global()
@Module({
  imports: [ConfigModule.forRoot()],
  providers: [
    Clock,
    { provide: Environment, useFactory: () => validateEnvironment({ ...process.env }) },
  ],
  exports: [Clock, Environment],
})
export class CommonModule {}

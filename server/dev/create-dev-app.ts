import type { NestExpressApplication } from '@nestjs/platform-express';
import { Test } from '@nestjs/testing';
import { AppModule } from '../src/app.module';
import { SecretHasher } from '../src/auth/secret-hasher';
import { Clock } from '../src/common/clock';
import { Environment, validateEnvironment } from '../src/config/environment';
import { configureApp } from '../src/configure-app';
import { AdjustableClock } from './adjustable-clock';
import { getDatabaseUrl } from './databases';
import { DevController } from './dev.controller';
import { LowCostHasher } from './low-cost-hasher';

const DEVELOPMENT_DEFAULTS = {
  JWT_SECRET: 'development-secret-never-used-in-production',
  LOG_LEVEL: 'warn',
  AUTH_REQUESTS_PER_MINUTE: 100_000,
  REQUESTS_PER_MINUTE: 1_000_000,
};

/** Returns the production application plus development settings, CORS and the /dev routes. */
export async function createDevApp(
  overrides: Partial<Environment> = {},
): Promise<NestExpressApplication> {
  const environment = validateEnvironment({
    ...DEVELOPMENT_DEFAULTS,
    ...process.env,
    DATABASE_URL: getDatabaseUrl(),
    ...overrides,
  });
  const rootModule = await Test.createTestingModule({
    imports: [AppModule],
    controllers: [DevController],
  })
    .overrideProvider(Environment)
    .useValue(environment)
    .overrideProvider(Clock)
    .useClass(AdjustableClock)
    .overrideProvider(SecretHasher)
    .useClass(LowCostHasher)
    .compile();
  const app = rootModule.createNestApplication<NestExpressApplication>({
    forceCloseConnections: true,
  });
  app.enableCors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, maxAge: 3600 });
  configureApp(app);
  return app;
}

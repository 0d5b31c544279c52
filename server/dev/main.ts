import 'reflect-metadata';
import { Environment } from '../src/config/environment';
import { createDevApp } from './create-dev-app';

async function bootstrap(): Promise<void> {
  const app = await createDevApp();
  app.enableShutdownHooks();
  // The /dev routes are unauthenticated, so the default host is the loopback address.
  await app.listen(app.get(Environment).PORT, process.env.DEV_HOST ?? '127.0.0.1');
  // A parent process that passed PORT=0 receives the assigned address.
  process.send?.(await app.getUrl());
  process.once('disconnect', () => void app.close());
}

void bootstrap();

import { pinoHttp } from 'pino-http';
import { setUpTestServer } from '../../test/test-server';
import { validateEnvironment } from './environment';
import { getLoggerOptions } from './logger-options';

const server = setUpTestServer();

it.each([
  ['DATABASE_URL', { JWT_SECRET: 'x'.repeat(32) }],
  ['JWT_SECRET', { DATABASE_URL: 'postgres://localhost/impec' }],
  ['JWT_SECRET', { DATABASE_URL: 'postgres://localhost/impec', JWT_SECRET: 'x'.repeat(31) }],
])('refuses to start without a valid %s, given %j', (variableName, variables) => {
  expect(() => validateEnvironment(variables)).toThrow(variableName);
});

it('logs a failed query without its parameters', async () => {
  const lines: string[] = [];
  const { logger } = pinoHttp(getLoggerOptions('error'), { write: line => lines.push(line) });

  await server.dataSource
    .query('INSERT INTO credentials ("passwordHash") VALUES ($1)', ['$argon2id$secret'])
    .catch(error => logger.error({ err: error }));

  expect(lines).toEqual([expect.stringContaining('violates not-null constraint')]);
  expect(lines[0]).not.toContain('argon2id');
});

it('logs a request without its headers', () => {
  const lines: string[] = [];
  const { logger } = pinoHttp(getLoggerOptions('info'), { write: line => lines.push(line) });

  logger.info({ req: { method: 'GET', url: '/sync', headers: { authorization: 'Bearer token' } } });

  expect(JSON.parse(lines[0]).req).toEqual({ method: 'GET', url: '/sync' });
});

import { gzipSync } from 'node:zlib';
import { buildEquipment } from '../../test/payloads/temperatures';
import type { TestClient } from '../../test/test-client';
import { setUpTestServer } from '../../test/test-server';

describe('request body', () => {
  const server = setUpTestServer();
  let manager: TestClient;

  beforeAll(async () => {
    ({ manager } = await server.createTeam());
  });

  const oversizedBody = JSON.stringify({ ops: [], text: 'x'.repeat(5 * 1024 * 1024) });

  it.each([
    ['is above 5 MB', oversizedBody, 413, 'body must not exceed 5242880 bytes'],
    ['is truncated', '{"ops":[', 400, 'JSON'],
    [
      'has 501 operations',
      JSON.stringify({ ops: Array(501).fill({}) }),
      400,
      'ops must contain no more than 500 elements',
    ],
    [
      'is nested 100,000 levels deep',
      `{"ops":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
      400,
      'nesting depth must not exceed 10',
    ],
    [
      'has a list of 1,001 items',
      JSON.stringify({ ops: [{ payload: Array(1001).fill(0) }] }),
      400,
      'list length must not exceed 1000',
    ],
    [
      'has an object of 101 keys',
      JSON.stringify({ ops: [{ ...Array(101).fill(0) }] }),
      400,
      'object key count must not exceed 100',
    ],
  ])('names the cause when the body %s', async (_description, body, statusCode, message) => {
    const response = await manager.http.post('/ops').type('json').send(body);

    expect(response.body).toMatchObject({ statusCode, message: expect.stringContaining(message) });
  });

  it.each([
    ['500 operations', Array(500).fill({})],
    ['10 levels', [{ payload: [[[[[[[]]]]]]] }]],
    ['a list of 1,000 items', [{ payload: Array(1000).fill(0) }]],
    ['an object of 100 keys', [{ ...Array(100).fill(0) }]],
  ])('accepts a body that has %s', async (_description, ops) => {
    await manager.http.post('/ops').send({ ops }).expect(200);
  });

  it('applies the size limit after decompression', async () => {
    const response = await fetch(`${server.url}/auth/login`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
      body: gzipSync(oversizedBody),
    });

    expect(response.status).toBe(413);
  });

  it.each([
    ['Content-Encoding', 'gzip'],
    ['Content-Encoding', 'unknown'],
    ['Content-Type', 'application/json; charset=latin1'],
    ['Content-Type', 'text/plain'],
  ])('answers 400 to plain JSON sent with %s: %s', async (headerName, value) => {
    await manager.http
      .post('/ops')
      .type('json')
      .set(headerName, value)
      .send('{"ops":[]}')
      .expect(400);
  });

  it('names the limit of a text that is too long', async () => {
    const result = await manager.pushRow('equipment', buildEquipment({ name: 'x'.repeat(121) }));

    expect(result.message).toBe('name: must be shorter than or equal to 120 characters');
  });
});

describe('request rate', () => {
  const server = setUpTestServer({
    REQUESTS_PER_MINUTE: 2,
    AUTH_REQUESTS_PER_MINUTE: 1,
    TRUST_PROXY_HOPS: 1,
  });

  function pullFromAddress(ipAddress: string) {
    return server.http.get('/sync').set('X-Forwarded-For', ipAddress);
  }

  it('names the limit once an address exceeds it', async () => {
    await pullFromAddress('192.0.2.1').expect(401);
    await pullFromAddress('192.0.2.1').expect(401);

    const response = await pullFromAddress('192.0.2.1').expect(429);

    expect(response.body.message).toBe('request rate must not exceed 2 per 60 seconds');
  });

  it('counts each address behind the proxy separately', async () => {
    await pullFromAddress('192.0.2.2');
    await pullFromAddress('192.0.2.2');

    await pullFromAddress('192.0.2.3').expect(401);
  });

  it('ignores the addresses that a client itself puts in X-Forwarded-For', async () => {
    await pullFromAddress('192.0.2.4');
    await pullFromAddress('192.0.2.4');

    await pullFromAddress('192.0.2.5, 192.0.2.4').expect(429);
  });

  it('applies the stricter limit to sign-in attempts', async () => {
    await server.http.post('/auth/login').expect(400);

    await server.http.post('/auth/login').expect(429);
  });
});

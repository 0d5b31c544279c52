import fc from 'fast-check';
import openapi from '../openapi.json';
import { createTestFixture, WRITABLE_TABLES } from './test-fixture';
import { setUpTestServer } from './test-server';

const RUN_COUNT = Number(process.env.INPUT_RUN_COUNT ?? 5);
const SEED = 1;

const server = setUpTestServer();

const fieldValues = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.constantFrom(null, undefined, true, false, 0, -1, 6.5, 2 ** 31, 1e308, [], [null], [[]], [{}]),
  fc.constantFrom('', ' ', '\0', '\ud800', "'); --", 'x'.repeat(2001), '00:00', '24:00', 'UTC'),
  fc.constantFrom({ toString: 1 }, { constructor: 1 }, JSON.parse('{"__proto__":{"id":1}}')),
  fc.constantFrom('1900-01-01', '2027-02-30', '2999-12-31'),
  fc.constantFrom(
    '1900-01-01T00:00:00Z',
    '2999-12-31T23:59:59Z',
    '2027-01-08T24:00:00Z',
    '2027-01-08T24:00:30Z',
    '2027-01-08T08:00:60Z',
    '2027-01-08T08:00+23:59',
  ),
);

/** Generates copies of object with one or two fields replaced. */
function generateVariants(object: object) {
  const replacements = fc.dictionary(fc.constantFrom(...Object.keys(object)), fieldValues, {
    minKeys: 1,
    maxKeys: 2,
  });
  return replacements.map(fields => ({ ...object, ...fields }));
}

it.each(WRITABLE_TABLES)('POST /ops validates each generated operation on %s', async table => {
  const { manager, createRow, pullRow, buildPayload } = await createTestFixture(server);
  const row = await pullRow(table, (await createRow(table)).id);
  const newRow = { ...row, ...(await buildPayload(table)), revision: 0 };
  const operations = fc.oneof(
    generateVariants(manager.buildOperation(table, row)),
    ...[newRow, { ...row, editReason: 'Erreur de saisie' }].map(payload =>
      generateVariants(payload).map(variant => manager.buildOperation(table, variant)),
    ),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(operations, { maxLength: 100, size: 'max' }), async ops => {
      const results = await manager.pushOperations(ops);

      expect(results).toHaveLength(ops.length);
      expect(JSON.stringify(results)).not.toContain('the database refuses');
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );
});

const JSON_ROUTES = Object.entries(openapi.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).flatMap(([method, { requestBody }]) => {
    const schemaName = requestBody?.content['application/json']?.schema.$ref.split('/').at(-1);
    return schemaName ? { method, path, schema: openapi.components.schemas[schemaName] } : [];
  }),
);

it.each(JSON_ROUTES)(
  '$method $path gives no 500 for a generated body',
  async ({ method, path, schema }) => {
    const manager = await server.signUp({ establishmentName: 'Le Comptoir' });
    const plausibleBody = Object.fromEntries(
      Object.keys(schema.properties).map(name => [
        name,
        name === 'email' ? 'a@example.com' : 'Europe/Paris',
      ]),
    );

    await fc.assert(
      fc.asyncProperty(fc.oneof(generateVariants(plausibleBody), fieldValues), async body => {
        const response = await manager.http[method](path.replace(/\{\w+\}/, manager.user.id))
          .type('json')
          .send(JSON.stringify(body));

        expect(response.status).toBeLessThan(500);
      }),
      { seed: SEED, numRuns: RUN_COUNT * 10 },
    );
  },
);

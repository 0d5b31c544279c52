import { SecretHasher } from './secret-hasher';

it('hashes with argon2id', async () => {
  expect(await new SecretHasher().hashSecret('password')).toMatch(/^\$argon2id\$/);
});

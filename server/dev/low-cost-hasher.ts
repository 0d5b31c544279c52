import { hash } from 'argon2';
import { SecretHasher } from '../src/auth/secret-hasher';

/** Tests create thousands of accounts, and the production cost would dominate their run time. */
export class LowCostHasher extends SecretHasher {
  override hashSecret(secret: string): Promise<string> {
    return hash(secret, { memoryCost: 1024, timeCost: 1, parallelism: 1 });
  }
}

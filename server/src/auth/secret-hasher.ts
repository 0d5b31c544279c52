import { Injectable } from '@nestjs/common';
import { hash, verify } from 'argon2';

/** Hashes passwords and reset codes with argon2id. */
@Injectable()
export class SecretHasher {
  hashSecret(secret: string): Promise<string> {
    return hash(secret);
  }

  verifySecret(secretHash: string, secret: string): Promise<boolean> {
    return verify(secretHash, secret);
  }
}

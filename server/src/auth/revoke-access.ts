import { Not } from 'typeorm';
import type { WriteTransaction } from '../sync/write-transaction';
import { RefreshToken } from './entities/refresh-token.entity';
import { ResetCode } from './entities/reset-code.entity';

/**
 * Ends the user's sessions, except keptSessionId, and cancels their reset codes. The caller first
 * writes the user's Credential row, whose lock keeps TokensService from issuing a token meanwhile.
 */
export async function revokeAccess(
  transaction: WriteTransaction,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  await transaction.manager.delete(
    RefreshToken,
    keptSessionId ? { userId, sessionId: Not(keptSessionId) } : { userId },
  );
  await transaction.manager.delete(ResetCode, { userId });
  transaction.revokedUserIds.push(userId);
}

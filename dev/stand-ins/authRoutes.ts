import { addMinutesToInstant } from '../../domain/businessDay';
import { DEFAULT_TIME_ZONE } from '../../domain/calendar';
import { normalizeCode, normalizeEmail } from '../../domain/credentials';
import { DEFAULT_ESTABLISHMENT_LIMITS } from '../../domain/temperature';
import type { Schemas, Session, User } from '../../services/api/types';
import { TEST_PASSWORD } from '../testLogins';
import { RouteError, type Routes } from './routes';

export const FIXED_INVITE_CODE = 'K7M2QX';
const RENEWED_INVITE_CODE = 'P4TW9B';
const FIXED_RESET_CODE = 'H6RD3ZNA';

export function getFixedToken(user: User): string {
  return `token-${user.id}`;
}

export function createFixedSession(user: User): Session {
  return { accessToken: getFixedToken(user), refreshToken: getFixedToken(user), user };
}

function assertPassword({ currentPassword }: Schemas['CurrentPasswordDto']): void {
  if (currentPassword !== TEST_PASSWORD) {
    throw new RouteError(403, 'WRONG_PASSWORD');
  }
}

export const authRoutes: Routes = {
  'POST /auth/signup': ({ server, getBody }) => {
    const {
      email,
      displayName,
      establishmentName,
      inviteCode = '',
    } = getBody<Schemas['SignUpDto']>();
    if (server.rows.users.some(user => user.email === normalizeEmail(email))) {
      throw new RouteError(409, 'EMAIL_ALREADY_USED');
    }
    if (establishmentName) {
      server.putRow('establishments', {
        ...server.createRowMetadata('establishment'),
        ...DEFAULT_ESTABLISHMENT_LIMITS,
        name: establishmentName,
        timezone: DEFAULT_TIME_ZONE,
        inviteCode: FIXED_INVITE_CODE,
        address: null,
        siret: null,
      });
    } else if (normalizeCode(inviteCode) !== server.rows.establishments[0]?.inviteCode) {
      throw new RouteError(400, 'UNKNOWN_INVITE_CODE');
    }
    const user: User = {
      ...server.createRowMetadata(`user-${server.rows.users.length + 1}`),
      email: normalizeEmail(email),
      displayName,
      role: establishmentName ? 'manager' : 'staff',
      active: true,
    };
    server.putRow('users', user);
    return createFixedSession(user);
  },
  'POST /auth/login': ({ server, getBody }) => {
    const { email, password } = getBody<Schemas['SignInDto']>();
    const user = server.rows.users.find(candidate => candidate.email === normalizeEmail(email));
    if (!user || password !== TEST_PASSWORD) {
      throw new RouteError(401, 'INVALID_CREDENTIALS');
    }
    if (!user.active) {
      throw new RouteError(401, 'ACCOUNT_DEACTIVATED');
    }
    return createFixedSession(user);
  },
  'POST /auth/refresh': ({ server, getBody }) =>
    createFixedSession(server.getUserByToken(getBody<Schemas['SessionTokenDto']>().refreshToken)),
  'POST /auth/logout': () => null,
  'POST /auth/reset-codes': ({ server }) => ({
    code: FIXED_RESET_CODE,
    expiresAt: addMinutesToInstant(server.getNow(), 60),
  }),
  'POST /auth/reset-mail': () => ({ isMailEnabled: true }),
  'POST /auth/reset-password': ({ server, getBody }) => {
    const { email, code } = getBody<Schemas['PasswordResetDto']>();
    const user = server.rows.users.find(candidate => candidate.email === normalizeEmail(email));
    if (!user || normalizeCode(code) !== FIXED_RESET_CODE) {
      throw new RouteError(400, 'INVALID_RESET_CODE');
    }
    return createFixedSession(user);
  },
  'POST /account/password': ({ getBody }) => assertPassword(getBody()),
  'POST /account/deletion': ({ server, getUser, getBody }) => {
    assertPassword(getBody());
    server.putRow('users', { ...getUser(), email: null, active: false });
  },
  'POST /establishment/invite-code': ({ server }) => {
    server.putRows({
      establishments: server.rows.establishments.map(row => ({
        ...row,
        inviteCode: RENEWED_INVITE_CODE,
      })),
    });
    return { inviteCode: RENEWED_INVITE_CODE };
  },
  'GET /users/sync-times': ({ server }) =>
    server.rows.users.map(({ id }) => ({ userId: id, lastSyncAt: server.getNow() })),
};

import { DEFAULT_TIME_ZONE } from '../../domain/calendar';
import { normalizeCode, normalizeEmail } from '../../domain/credentials';
import { DEFAULT_ESTABLISHMENT_LIMITS } from '../../domain/temperature';
import type { Schemas, Session, User } from '../../services/api/types';
import { TEST_PASSWORD } from '../testLogins';
import { RouteError, type Routes } from './routes';

export const FIXED_INVITE_CODE = 'K7M2QX';

export function getFixedToken(user: User): string {
  return `token-${user.id}`;
}

export function createFixedSession(user: User): Session {
  return { accessToken: getFixedToken(user), refreshToken: getFixedToken(user), user };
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
    return createFixedSession(user);
  },
  'POST /auth/refresh': ({ server, getBody }) =>
    createFixedSession(server.getUserByToken(getBody<Schemas['SessionTokenDto']>().refreshToken)),
  'POST /auth/logout': () => null,
};

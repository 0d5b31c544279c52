import { FIXED_INVITE_CODE } from '../../dev/stand-ins/authRoutes';
import { TEST_LOGINS } from '../../dev/testLogins';
import { DEFAULT_CALENDAR } from '../../domain/calendar';
import { DEFAULT_ESTABLISHMENT_LIMITS } from '../../domain/temperature';
import type { Calendar, Closure, Establishment, User } from '../../services/api/types';

/** Friday 09:00 in Europe/Paris. */
export const TEST_NOW = '2027-01-08T08:00:00.000Z';
/** The start of TEST_NOW's business day: the default creation time of configuration rows. */
export const TEST_DAY_START = '2027-01-08T03:00:00.000Z';

let lastId = 0;

export function buildRowMetadata(createdAt = TEST_NOW) {
  return {
    id: `row-${++lastId}`,
    establishmentId: 'establishment',
    revision: 0,
    createdAt,
    updatedAt: createdAt,
    editedAt: null,
    deletedAt: null,
  };
}

export function buildEstablishment(fields: Partial<Establishment> = {}): Establishment {
  return {
    ...buildRowMetadata('2026-01-01T08:00:00.000Z'),
    ...DEFAULT_ESTABLISHMENT_LIMITS,
    id: 'establishment',
    name: 'Le Comptoir',
    timezone: 'Europe/Paris',
    inviteCode: FIXED_INVITE_CODE,
    address: null,
    siret: null,
    ...fields,
  };
}

/** The user's id is its key in TEST_LOGINS. */
export function buildUser(id: keyof typeof TEST_LOGINS, fields: Partial<User> = {}): User {
  return {
    ...buildRowMetadata(TEST_DAY_START),
    ...TEST_LOGINS[id],
    id,
    role: id === 'manager' ? 'manager' : 'staff',
    active: true,
    ...fields,
  };
}

export function buildCalendar(fields: Partial<Calendar> = {}): Calendar {
  return {
    ...buildRowMetadata(TEST_DAY_START),
    ...DEFAULT_CALENDAR,
    effectiveFrom: '2026-01-01T08:00:00.000Z',
    ...fields,
  };
}

export function buildClosure(fields: Partial<Closure> = {}): Closure {
  return {
    ...buildRowMetadata(TEST_DAY_START),
    equipmentId: null,
    startDate: '2027-01-08',
    endDate: '2027-01-08',
    reason: null,
    userId: 'manager',
    ...fields,
  };
}

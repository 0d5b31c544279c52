import type { Role } from './enums';

interface Member {
  id: string;
  role: Role;
  active: boolean;
}

export function isActiveManager(member: Member): boolean {
  return member.active && member.role === 'manager';
}

export function isLastManager(member: Member, members: Member[]): boolean {
  return (
    isActiveManager(member) &&
    !members.some(other => other.id !== member.id && isActiveManager(other))
  );
}

/** The last manager may delete their account only when no active member would be left without one. */
export function canDeleteAccount(member: Member, members: Member[]): boolean {
  return (
    !isLastManager(member, members) ||
    !members.some(other => other.id !== member.id && other.active)
  );
}

import { ROLE_LABELS } from '../../domain/frenchLabels';
import type { User } from '../../services/api/types';

export function formatMemberStatus(member: User): string {
  if (member.email === null) {
    return 'Compte supprimé';
  }
  return member.active ? ROLE_LABELS[member.role] : 'Compte désactivé';
}

import { ROLE_LABELS } from '../../domain/frenchLabels';
import type { User } from '../../services/api/types';

/** Staff receive no colleague's e-mail address, so only a manager can identify a deleted account. */
export function formatMemberStatus(member: User, isViewerManager: boolean): string {
  if (member.active) {
    return ROLE_LABELS[member.role];
  }
  return isViewerManager && member.email === null ? 'Compte supprimé' : 'Compte désactivé';
}

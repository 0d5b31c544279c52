import compact from 'lodash/compact';
import { formatCount, formatDateTime } from '../../domain/frenchFormat';
import type { SyncState } from '../../stores/syncStore';

/** A limit of the phone's data, which both the screen and the document state. */
export interface Notice {
  kind: 'incompleteHistory' | 'offline' | 'missingPhotos';
  title: string;
  message: string;
}

export function isHistoryIncomplete(sync: SyncState): boolean {
  return !sync.isHistoryComplete || sync.hasUnreadableRows || sync.corruptOperationIds.length > 0;
}

export function isDisconnected(sync: SyncState): boolean {
  return !sync.isOnline || sync.attemptCount > 0;
}

export function listNotices(
  sync: SyncState,
  missingPhotoCount: number,
  timeZone: string,
): Notice[] {
  return compact<Notice>([
    isHistoryIncomplete(sync) && {
      kind: 'incompleteHistory',
      title: 'Historique incomplet.',
      message:
        'Ce téléphone n’a pas toutes les saisies : un contrôle indiqué comme manquant a peut-être été fait.',
    },
    isDisconnected(sync) &&
      sync.lastSyncAt !== null && {
        kind: 'offline',
        title: 'Hors ligne.',
        message: `Les saisies faites sur d’autres téléphones depuis le ${formatDateTime(sync.lastSyncAt, timeZone)} ne sont pas incluses.`,
      },
    missingPhotoCount > 0 && {
      kind: 'missingPhotos',
      title: `${formatCount(missingPhotoCount, 'photo absente', 'photos absentes')} de ce téléphone.`,
      message: 'Le produit, le lot et les dates de chaque étiquette sont inclus.',
    },
  ]);
}

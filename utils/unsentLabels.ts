import { formatCount } from '../domain/frenchFormat';

/** Formats `3 saisies et 1 photo en attente`. Returns null when nothing is waiting. */
export function formatUnsentSummary(operationCount: number, photoCount: number): string | null {
  const counts = [
    operationCount > 0 && formatCount(operationCount, 'saisie'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ].filter(Boolean);
  return counts.length > 0 ? `${counts.join(' et ')} en attente` : null;
}

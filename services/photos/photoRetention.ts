import type { Instant } from '../../domain/businessDay';
import type { CapturedPhoto } from '../../stores/photoStore';
import type { RowLists } from '../api/types';
import { isWithinResendPeriod } from '../sync/resendPeriod';

function isPhotoReferenced(photoKey: string, rows: RowLists): boolean {
  return (
    rows.labelPhotos.some(label => label.photoKey === photoKey) ||
    rows.receptions.some(reception => reception.notePhotoKey === photoKey) ||
    rows.correctiveActions.some(action => action.photoKey === photoKey)
  );
}

/** True for a draft that a saved record refers to, and for a photo sent before the last restore. */
export function needsUpload(
  photo: CapturedPhoto,
  rows: RowLists,
  restoreId: string | null,
): boolean {
  if (photo.state === 'uploaded') {
    return photo.restoreId !== restoreId;
  }
  return photo.state === 'draft' && isPhotoReferenced(photo.photoKey, rows);
}

export function isPhotoUnsent(photo: CapturedPhoto): boolean {
  return photo.state === 'pending' || photo.state === 'failed';
}

/** Uploaded photos and abandoned drafts are kept for 7 days. An unsent photo never expires. */
export function isPhotoExpired(photo: CapturedPhoto, now: Instant): boolean {
  const retainedSince = photo.state === 'uploaded' ? photo.uploadedAt : photo.capturedAt;
  return !isPhotoUnsent(photo) && !isWithinResendPeriod(retainedSince, now);
}

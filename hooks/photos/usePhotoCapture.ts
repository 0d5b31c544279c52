import { useState } from 'react';
import type { PhotoSource } from '../../device/photoPicker';
import type { CaptureFailure } from '../../services/photos/CapturedPhotos';
import { useCommand } from '../useCommand';
import type { FormDraft } from '../form/useFormDraft';
import { useUserServices } from '../useServices';

export function usePhotoCapture(onCapture: (photoKey: string) => void, draft?: FormDraft) {
  const { photos } = useUserServices();
  const [failure, setFailure] = useState<CaptureFailure | null>(null);

  const { runCommand, isPending, errorMessage } = useCommand(async (source: PhotoSource) => {
    const openPicker = () => photos.captured.capturePhoto(source);
    const result = await (draft ? draft.runWithDraft(openPicker) : openPicker());
    if (result.status === 'captured') {
      setFailure(null);
      onCapture(result.photoKey);
    } else if (result.status !== 'cancelled') {
      setFailure(result.status);
    }
  });

  return { capturePhoto: runCommand, isPending, failure, errorMessage };
}

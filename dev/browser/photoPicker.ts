import type { PhotoPicker, PickResult } from '../../device/photoPicker';

function chooseImageFile(): Promise<PickResult> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'cancelled' },
      );
    });
    input.showPicker();
  });
}

/** Both sources open the file chooser. Set `cameraPermission` to `denied` or `unavailable` in localStorage to make the camera fail. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const status = source === 'camera' ? localStorage.getItem('cameraPermission') : null;
    return status === 'denied' || status === 'unavailable' ? { status } : chooseImageFile();
  },
};

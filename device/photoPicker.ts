import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';

export type PhotoSource = 'camera' | 'gallery';

/** uri names a temporary file in any image format. */
export type PickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PickResult>;
}

function toPickResult({
  didCancel,
  errorCode,
  errorMessage,
  assets,
}: ImagePickerResponse): PickResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode === 'camera_unavailable') {
    return { status: 'unavailable' };
  }
  const uri = assets?.[0]?.uri;
  if (!uri) {
    throw new Error(`Image picker returned no asset: ${errorMessage}`);
  }
  return { status: 'picked', uri };
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system photo picker needs no permission on either platform.
    if (source === 'gallery') {
      return toPickResult(await launchImageLibrary({ mediaType: 'photo' }));
    }
    const permission = await request(
      Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
    );
    if (permission !== 'granted') {
      return { status: permission === 'unavailable' ? 'unavailable' : 'denied' };
    }
    return toPickResult(
      await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' }),
    );
  },
};

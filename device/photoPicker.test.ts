import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

beforeEach(() => request.mockResolvedValue('granted'));
afterEach(() => jest.restoreAllMocks());

describe('photoPicker', () => {
  it.each([
    [{ assets: [{ uri: 'file:///tmp/a.heic' }] }, { status: 'picked', uri: 'file:///tmp/a.heic' }],
    [{ didCancel: true }, { status: 'cancelled' }],
    [{ errorCode: 'permission' }, { status: 'denied' }],
    [{ errorCode: 'camera_unavailable' }, { status: 'unavailable' }],
  ])('maps the camera response %j to %j', async (response, expected) => {
    launchCamera.mockResolvedValue(response);

    expect(await photoPicker.pickPhoto('camera')).toEqual(expected);
  });

  it('rejects with the message of any other picker error', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });

    await expect(photoPicker.pickPhoto('camera')).rejects.toThrow('Activity error');
  });

  it.each([
    ['denied', 'denied'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ])('maps the camera permission %s to %s', async (permission, expected) => {
    request.mockResolvedValue(permission);

    expect(await photoPicker.pickPhoto('camera')).toEqual({ status: expected });
  });

  it.each([
    ['ios', 'ios.permission.CAMERA'],
    ['android', 'android.permission.CAMERA'],
  ])('opens the camera on %s once %s is granted', async (platform, grantedPermission) => {
    jest.replaceProperty(Platform, 'OS', platform);
    request.mockImplementation(async permission =>
      permission === grantedPermission ? 'granted' : 'unavailable',
    );
    launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg' }] });

    expect((await photoPicker.pickPhoto('camera')).status).toBe('picked');
  });

  it('opens the gallery while the camera is blocked', async () => {
    request.mockResolvedValue('blocked');
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///b.png' }] });

    expect(await photoPicker.pickPhoto('gallery')).toEqual({
      status: 'picked',
      uri: 'file:///b.png',
    });
  });
});

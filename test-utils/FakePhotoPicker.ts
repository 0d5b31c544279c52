import { TemporaryDirectory } from '../dev/stand-ins/TemporaryDirectory';
import type { PhotoPicker, PhotoSource, PickResult } from '../device/photoPicker';

export const FAKE_JPEG = Buffer.from('\xff\xd8\xff\xe0photo\xff\xd9', 'latin1');

export class FakePhotoPicker implements PhotoPicker {
  /** The file that the user takes or chooses. */
  content = FAKE_JPEG;
  /** Replaces the result of the camera. A promise that never settles keeps the camera open. */
  cameraResult: PickResult | Promise<PickResult> | null = null;
  readonly openedSources: PhotoSource[] = [];
  private readonly directory = new TemporaryDirectory();

  async pickPhoto(source: PhotoSource): Promise<PickResult> {
    this.openedSources.push(source);
    if (source === 'camera' && this.cameraResult) {
      return this.cameraResult;
    }
    this.directory.writeFile('picked', this.content);
    return { status: 'picked', uri: this.directory.getPath('picked') };
  }
}

import { truncateSync, utimesSync } from 'node:fs';
import { RouteError } from '../../dev/stand-ins/routes';
import { removeTemporaryDirectories } from '../../dev/stand-ins/TemporaryDirectory';
import { buildLabel } from '../../test-utils/factories/traceability';
import { failRoute } from '../../test-utils/failRoute';
import { FAKE_JPEG } from '../../test-utils/FakePhotoPicker';
import { startHeadlessApp } from '../../test-utils/startHeadlessApp';
import { buildCreation } from '../sync/pendingOp';

const MINUTES_IN_DAY = 24 * 60;

afterAll(removeTemporaryDirectories);

function flushWorkers() {
  return jest.advanceTimersByTimeAsync(0);
}

async function advanceMinutes(device, minuteCount) {
  device.clock.advanceMinutes(minuteCount);
  await flushWorkers();
}

async function capturePhoto(app) {
  return (await app.user.photos.captured.capturePhoto('camera')).photoKey;
}

async function saveLabel(app, photoKey?: string) {
  const label = buildLabel({
    photoKey: photoKey ?? (await capturePhoto(app)),
    uploadState: 'pending',
  });
  await app.saveChanges(buildCreation('labelPhotos', label));
  await flushWorkers();
  return label.photoKey;
}

function listStates(app) {
  return app.user.photos.captured.photos.map(photo => photo.state);
}

describe('upload', () => {
  it('encodes a capture at 1600 px and quality 0.7', async () => {
    const { app, device } = await startHeadlessApp();

    await capturePhoto(app);

    expect(device.photoFiles.writtenFormats).toEqual([{ maxEdgePx: 1600, quality: 0.7 }]);
  });

  it('sends only the photos that a saved record refers to', async () => {
    const { app, server } = await startHeadlessApp();
    await capturePhoto(app);

    const photoKey = await saveLabel(app);

    expect(server.mediaDirectory.listFileNames()).toEqual([photoKey]);
  });

  it('delays no record while it fails', async () => {
    const { app, server } = await startHeadlessApp();
    failRoute(server, 'POST /media');

    await saveLabel(app);
    await saveLabel(app);

    expect(server.rows.labelPhotos.map(label => label.uploadState)).toEqual(['pending', 'pending']);
    expect(app.records.queue).toEqual([]);
  });

  it('starts again after the backoff delay', async () => {
    const { app, device, server } = await startHeadlessApp();
    const repairRoute = failRoute(server, 'POST /media');
    await saveLabel(app);
    repairRoute();

    await advanceMinutes(device, 1);

    expect(listStates(app)).toEqual(['uploaded']);
  });

  it('continues after a photo that always gets a server error', async () => {
    const { app, device, server } = await startHeadlessApp();
    const failingKey = await capturePhoto(app);
    const storePhoto = server.routes['POST /media'];
    server.routes['POST /media'] = request =>
      request.getBody().photoKey === failingKey
        ? Promise.reject(new RouteError(500, 'INTERNAL_ERROR'))
        : storePhoto(request);
    await saveLabel(app, failingKey);
    await saveLabel(app);

    await advanceMinutes(device, 1);

    expect(listStates(app)).toEqual(['pending', 'uploaded']);
  });

  it('renews an expired access token', async () => {
    const { app, device, server } = await startHeadlessApp();
    const repairRoute = failRoute(server, 'POST /media');
    await saveLabel(app);
    repairRoute();
    app.user.api.session.accessToken = 'expired';

    await advanceMinutes(device, 0.1);

    expect(listStates(app)).toEqual(['uploaded']);
  });

  it('fails a photo whose file is missing', async () => {
    const { app, device } = await startHeadlessApp();
    const photoKey = await capturePhoto(app);
    device.photoFiles.documents.deleteFile(`manager-${photoKey}.jpg`);

    await saveLabel(app, photoKey);

    expect(listStates(app)).toEqual(['failed']);
  });

  it('sends a photo whose stored state is corrupt', async () => {
    const { app, device, server } = await startHeadlessApp();
    const photoKey = await capturePhoto(app);
    device.storages.get('photos-manager').values.set(photoKey, '{');

    await app.startApp();
    await flushWorkers();

    expect(server.mediaDirectory.listFileNames()).toEqual([photoKey]);
  });
});

describe('retention', () => {
  async function advanceDays({ device, serverClock }, dayCount) {
    serverClock.advanceMinutes(dayCount * MINUTES_IN_DAY);
    await advanceMinutes(device, dayCount * MINUTES_IN_DAY);
  }

  it.each([
    [7, 1],
    [7.1, 0],
  ])('leaves, %d days after an upload, a file count of %d', async (dayCount, expected) => {
    const context = await startHeadlessApp();
    await saveLabel(context.app);

    await advanceDays(context, dayCount);

    expect(context.device.photoFiles.documents.listFileNames()).toHaveLength(expected);
  });

  it('deletes an abandoned draft', async () => {
    const context = await startHeadlessApp();
    await capturePhoto(context.app);

    await advanceDays(context, 8);

    expect(context.device.photoFiles.documents.listFileNames()).toEqual([]);
  });

  it('never deletes an unsent photo', async () => {
    const context = await startHeadlessApp();
    failRoute(context.server, 'POST /media');
    const unsentKey = await saveLabel(context.app);

    await advanceDays(context, 90);

    expect(context.device.photoFiles.documents.listFileNames()).toEqual([
      `manager-${unsentKey}.jpg`,
    ]);
  });

  it('uploads a photo again after a restore, even when the phone learns of it late', async () => {
    const context = await startHeadlessApp();
    const { app, server } = context;
    const photoKey = await saveLabel(app);
    server.mediaDirectory.deleteFile(photoKey);
    const pullChanges = server.routes['GET /sync'];
    server.routes['GET /sync'] = request => ({ ...pullChanges(request), restoreId: 'restore' });

    await advanceDays(context, 8);

    expect(server.mediaDirectory.readFile(photoKey)).toEqual(FAKE_JPEG);
  });
});

describe('cache', () => {
  async function startWithRemotePhoto() {
    const context = await startHeadlessApp();
    context.server.mediaDirectory.writeFile('remote', FAKE_JPEG);
    return { ...context, cache: context.app.user.photos.cache };
  }

  it('serves a downloaded photo while offline', async () => {
    const { cache, device } = await startWithRemotePhoto();
    await cache.loadPhotoUri('remote', 'thumbnail');
    device.setOnline(false);

    expect(await cache.loadPhotoUri('remote', 'full')).toMatch(/manager-remote-full\.jpg$/);
  });

  it('makes one thumbnail for simultaneous requests', async () => {
    const { cache, device } = await startWithRemotePhoto();

    await Promise.all([1, 2, 3].map(() => cache.loadPhotoUri('remote', 'thumbnail')));

    expect(device.photoFiles.writtenFormats).toEqual([{ maxEdgePx: 240, quality: 0.7 }]);
  });

  function fillCache(directory) {
    directory.writeFile('old.jpg', FAKE_JPEG);
    truncateSync(directory.getPath('old.jpg'), 104_857_600);
    utimesSync(directory.getPath('old.jpg'), 0, 0);
  }

  it('evicts the oldest file beyond 100 MB', async () => {
    const { cache, device } = await startWithRemotePhoto();
    fillCache(device.photoFiles.cache);

    await cache.loadPhotoUri('remote', 'full');

    expect(device.photoFiles.cache.listFileNames()).toEqual(['manager-remote-full.jpg']);
  });

  it('evicts again within 20 downloads', async () => {
    const { cache, device, server } = await startWithRemotePhoto();
    await cache.loadPhotoUri('remote', 'full');
    fillCache(device.photoFiles.cache);

    for (let index = 0; index < 20; index++) {
      server.mediaDirectory.writeFile(`photo-${index}`, FAKE_JPEG);
      await cache.loadPhotoUri(`photo-${index}`, 'full');
    }

    expect(device.photoFiles.cache.listFileNames()).not.toContain('old.jpg');
  });

  it('reads no base64 for a photo that is not on the phone', async () => {
    const { cache } = await startWithRemotePhoto();

    expect(await cache.readPhotoBase64('remote')).toBeNull();
  });

  it('reads a local photo as a downscaled base64 JPEG', async () => {
    const { app, cache, device } = await startWithRemotePhoto();

    expect(await cache.readPhotoBase64(await capturePhoto(app))).toBe('/9j/4HBob3Rv/9k=');
    expect(device.photoFiles.writtenFormats.at(-1).maxEdgePx).toBe(640);
  });
});

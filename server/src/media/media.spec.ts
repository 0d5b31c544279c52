import { buildJpeg, buildLabel } from '../../test/payloads/traceability';
import type { TestClient } from '../../test/test-client';
import { setUpTestServer } from '../../test/test-server';

const server = setUpTestServer();

function uploadPhoto(client: TestClient, photoKey: string, content = buildJpeg()) {
  return client.http
    .post('/media')
    .field('photoKey', photoKey)
    .attach('file', content, 'photo.jpg');
}

function buildJpegOfSize(byteCount: number) {
  return Buffer.concat([buildJpeg()], byteCount);
}

describe('GET /media/:photoKey', () => {
  it('serves a photo to another member of the establishment', async () => {
    const { manager, staff } = await server.createTeam();
    await uploadPhoto(staff, 'label').expect(201, { photoKey: 'label' });

    const response = await manager.http.get('/media/label');

    expect(response).toMatchObject({ status: 200, type: 'image/jpeg', body: buildJpeg() });
  });

  it.each([
    ['Cache-Control', 'no-store'],
    ['X-Content-Type-Options', 'nosniff'],
  ])('serves a photo with %s: %s', async (headerName, expectedValue) => {
    const { staff } = await server.createTeam();
    await uploadPhoto(staff, 'label');

    expect((await staff.http.get('/media/label')).get(headerName)).toBe(expectedValue);
  });
});

describe('POST /media', () => {
  it('keeps the first content of a photoKey', async () => {
    const { staff } = await server.createTeam();
    await uploadPhoto(staff, 'label', buildJpeg('first'));

    await uploadPhoto(staff, 'label', buildJpeg('second')).expect(201);

    expect((await staff.http.get('/media/label')).body).toEqual(buildJpeg('first'));
  });

  it('stores one copy of a file that is uploaded twice without a photoKey', async () => {
    const { staff, establishment } = await server.createTeam();

    await staff.http.post('/media').attach('file', buildJpeg(), 'photo.jpg').expect(201);
    await staff.http.post('/media').attach('file', buildJpeg(), 'photo.jpg').expect(201);

    expect(
      await server.dataSource.manager.countBy('Photo', { establishmentId: establishment.id }),
    ).toBe(1);
  });

  it('accepts a file of exactly 5 MB', async () => {
    const { staff } = await server.createTeam();

    expect((await uploadPhoto(staff, 'label', buildJpegOfSize(5_242_880))).status).toBe(201);
  });

  it.each([
    ['a PNG', Buffer.from('\x89PNG\r\n', 'latin1'), 400, 'INVALID_PHOTO'],
    ['an empty file', Buffer.alloc(0), 400, 'INVALID_PHOTO'],
    ['a file above 5 MB', buildJpegOfSize(5_242_881), 413, 'PHOTO_TOO_LARGE'],
  ])('refuses %s', async (_description, content, statusCode, errorCode) => {
    const { staff } = await server.createTeam();

    expect((await uploadPhoto(staff, 'label', content)).body).toMatchObject({
      statusCode,
      errorCode,
    });
  });

  it('refuses a request without a file', async () => {
    const { staff } = await server.createTeam();

    expect((await staff.http.post('/media')).body.errorCode).toBe('INVALID_PHOTO');
  });

  it('refuses a truncated multipart body', async () => {
    const { staff } = await server.createTeam();

    const response = await staff.http
      .post('/media')
      .type('multipart/form-data; boundary=part')
      .send('--part\r\nContent-');

    expect(response.body.errorCode).toBe('INVALID_INPUT');
  });

  it('refuses a photoKey that is a path', async () => {
    const { staff } = await server.createTeam();

    expect((await uploadPhoto(staff, '../label')).body.errorCode).toBe('INVALID_INPUT');
  });
});

describe('the uploadState of a label', () => {
  it('is pending without the file, whatever the payload says', async () => {
    const { staff } = await server.createTeam();

    await staff.pushRow('labelPhotos', buildLabel({ uploadState: 'uploaded' }));

    expect(await staff.pullRows('labelPhotos')).toMatchObject([{ uploadState: 'pending' }]);
  });

  it('is uploaded when the file precedes the label', async () => {
    const { staff } = await server.createTeam();
    await uploadPhoto(staff, 'label');

    await staff.pushRow('labelPhotos', buildLabel({ photoKey: 'label', uploadState: 'pending' }));

    expect(await staff.pullRows('labelPhotos')).toMatchObject([{ uploadState: 'uploaded' }]);
  });

  it('reaches other phones when the upload ends more than 24 hours after the label', async () => {
    const { manager, staff } = await server.createTeam();
    await staff.pushRow(
      'labelPhotos',
      buildLabel({ photoKey: 'label' }),
      '2027-01-06T08:00:00.000Z',
    );
    const { cursor } = await manager.pullPage();

    await uploadPhoto(staff, 'label');

    expect((await manager.pullPage(cursor)).changes.labelPhotos).toMatchObject([
      { uploadState: 'uploaded', editedAt: null },
    ]);
  });

  it('changes without overwriting a manager’s earlier edit', async () => {
    const { manager, staff } = await server.createTeam();
    const label = buildLabel({ photoKey: 'label' });
    await staff.pushRow('labelPhotos', label);
    await manager.pushRow('labelPhotos', { ...label, product: 'Sauté de veau' });

    await uploadPhoto(staff, 'label');

    expect(await staff.pullRows('labelPhotos')).toMatchObject([
      { product: 'Sauté de veau', uploadState: 'uploaded' },
    ]);
  });

  it('supersedes no edit that was made offline before the upload', async () => {
    const { manager, staff } = await server.createTeam();
    const label = buildLabel({ photoKey: 'label' });
    await staff.pushRow('labelPhotos', label, '2027-01-08T06:00:00.000Z');
    await uploadPhoto(staff, 'label');

    await manager.pushRow('labelPhotos', { ...label, lot: 'L42' }, '2027-01-08T07:00:00.000Z');

    expect(await staff.pullRows('labelPhotos')).toMatchObject([
      { lot: 'L42', uploadState: 'uploaded' },
    ]);
  });
});

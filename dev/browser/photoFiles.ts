import type { CachedFile, PhotoFile, PhotoFiles } from '../../device/photoFiles';
import type { PhotoTransfers } from '../../device/photoTransfers';

async function findEntry({ directory, name }: PhotoFile): Promise<Response | undefined> {
  return (await caches.open(directory)).match(`/${name}`);
}

async function readBlob(file: PhotoFile): Promise<Blob> {
  const entry = await findEntry(file);
  if (!entry) {
    throw new Error(`File ${file.name} does not exist`);
  }
  return entry.blob();
}

async function writeBlob({ directory, name }: PhotoFile, blob: Blob): Promise<void> {
  const headers = {
    'File-Name': name,
    'Content-Length': String(blob.size),
    'Modified-At-Ms': String(Date.now()),
  };
  await (await caches.open(directory)).put(`/${name}`, new Response(blob, { headers }));
}

function describeCachedFile({ headers }: Response): CachedFile {
  return {
    directory: 'cache',
    name: String(headers.get('File-Name')),
    byteCount: Number(headers.get('Content-Length')),
    modifiedAtMs: Number(headers.get('Modified-At-Ms')),
  };
}

/** Keeps files in Cache Storage, which survives a reload. */
export const browserPhotoFiles: PhotoFiles = {
  async findFileUri(file) {
    const entry = await findEntry(file);
    return entry ? URL.createObjectURL(await entry.blob()) : null;
  },
  async writeJpeg(sourceUri, { maxEdgePx, quality }, file) {
    const image = Object.assign(new Image(), { src: sourceUri });
    await image.decode();
    const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
    const canvas = new OffscreenCanvas(
      Math.round(image.width * scale),
      Math.round(image.height * scale),
    );
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    await writeBlob(file, await canvas.convertToBlob({ type: 'image/jpeg', quality }));
  },
  async readBase64(file) {
    const bytes = new Uint8Array(await (await readBlob(file)).arrayBuffer());
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  },
  async deleteFile({ directory, name }) {
    await (await caches.open(directory)).delete(`/${name}`);
  },
  async listCachedFiles() {
    const entries = await (await caches.open('cache')).matchAll();
    return entries.map(describeCachedFile);
  },
};

export const browserPhotoTransfers: PhotoTransfers = {
  async uploadFile({ url, headers, file }, photoKey) {
    const body = new FormData();
    body.append('photoKey', photoKey);
    body.append('file', await readBlob(file));
    return (await fetch(url, { method: 'POST', headers, body })).status;
  },
  async downloadFile({ url, headers, file }) {
    const response = await fetch(url, { headers });
    if (response.status === 200) {
      await writeBlob(file, await response.blob());
    }
    return response.status;
  },
};

import { RouteError, type Routes } from './routes';

export const mediaRoutes: Routes = {
  'POST /media': async ({ server, getUser, getBody }) => {
    getUser();
    const { photoKey, file } = getBody<{ photoKey: string; file: Blob }>();
    server.mediaDirectory.writeFile(photoKey, new Uint8Array(await file.arrayBuffer()));
    return { photoKey };
  },
  'GET /media/:photoKey': ({ server, getUser, query }) => {
    getUser();
    const photoKey = String(query.photoKey);
    if (!server.mediaDirectory.hasFile(photoKey)) {
      throw new RouteError(404, 'NOT_FOUND');
    }
    return server.mediaDirectory.readFile(photoKey);
  },
};

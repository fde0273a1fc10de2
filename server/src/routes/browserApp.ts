import { existsSync } from 'node:fs';
import { join } from 'node:path';
import express, { Router } from 'express';
import { ApiError } from '../services/apiError';

/** Expo puts a hash of the content in the name of every file in these folders. */
const HASHED_FOLDERS = ['_expo', 'assets'];

export function browserApp(webDir: string): Router {
  const router = Router();
  for (const folder of HASHED_FOLDERS) {
    router.use(`/${folder}`, express.static(join(webDir, folder), { immutable: true, maxAge: '1y' }));
  }
  router.use(express.static(webDir));
  router.get('/{*path}', (request, response, next) => {
    // Scripts and images accept anything too, and must get a 404 rather than the page.
    const wantsPage = request.path === '/' || request.headers.accept?.includes('text/html');
    if (!wantsPage) return next();
    if (!existsSync(join(webDir, 'index.html'))) {
      throw new ApiError('notFound', 'The browser app is not built. Run `npm start`, or set WEB_DIR.');
    }
    response.sendFile('index.html', { root: webDir });
  });
  return router;
}

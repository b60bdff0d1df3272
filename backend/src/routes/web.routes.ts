import path from 'node:path';
import { Router } from 'express';
import serveCompressed from 'express-static-gzip';

/** Expo puts a hash of its content in the name of every file below these folders. */
const HASHED_FILE = /^(_expo|assets)[\\/]/;

/** The exported web app. Any other path is one of its screens, which `index.html` routes to. */
export function createWebRouter(webDir: string): Router {
  const files = serveCompressed(webDir, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      redirect: false,
      setHeaders(response, file) {
        const hashed = HASHED_FILE.test(path.relative(webDir, file));
        response.setHeader(
          'Cache-Control',
          hashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    },
  });

  return Router()
    .use(files)
    .use((request, response, next) => {
      // A script of an earlier release must fail as missing, not arrive as a page.
      if (path.extname(request.path) !== '') return next();
      request.url = '/index.html';
      files(request, response, next);
    })
    .use((_request, response) => {
      // Left behind when a compressed file has gone since the start, as during a rebuild.
      response.removeHeader('Content-Encoding');
      response.status(404).type('text').send('There is nothing at this address.');
    });
}

import { Router } from 'express';
import type { Settings } from '../config/settings';

/** The links that open the phone app where it is installed. Reply links stay in the browser. */
const APP_PATHS = ['/join/*', '/guardian/*', '/teams/*'];

/** The files by which iOS and Android learn that this server and a phone app belong together. */
export function createAppLinksRouter({ iosAppId, android }: Settings): Router {
  const router = Router();
  if (iosAppId) {
    const components = APP_PATHS.map((path) => ({ '/': path }));
    router.get('/apple-app-site-association', (_request, response) => {
      response.json({ applinks: { details: [{ appIDs: [iosAppId], components }] } });
    });
  }
  if (android) {
    router.get('/assetlinks.json', (_request, response) => {
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: android.packageName,
            sha256_cert_fingerprints: android.fingerprints,
          },
        },
      ]);
    });
  }
  router.use((_request, response) => {
    response.sendStatus(404);
  });
  return router;
}

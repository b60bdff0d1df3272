import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** For pages. A page with an inline script sets a policy of its own, with the script's hash. */
export function pageHeaders(publicUrl: string): RequestHandler {
  const https = publicUrl.startsWith('https:');
  return helmet({
    contentSecurityPolicy: {
      // The defaults upgrade every request to HTTPS, which breaks a server on a home network.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its style sheets at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        // Safari before 15.4 does not count a WebSocket as 'self'.
        connectSrc: ["'self'", 'data:', 'blob:', publicUrl.replace(/^http/, 'ws')],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: https && { includeSubDomains: false },
    crossOriginOpenerPolicy: https,
    originAgentCluster: false,
    // Tokens in paths stay on this site, and a form's POST still carries its Origin.
    referrerPolicy: { policy: 'same-origin' },
    xFrameOptions: { action: 'deny' },
  });
}

/** For the API, whose answers are never pages: nothing in one may run, be framed or be stored. */
export const apiHeaders: RequestHandler = (_request, response, next) => {
  response.setHeader('Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'");
  response.setHeader('X-Content-Type-Options', 'nosniff');
  response.setHeader('Cache-Control', 'no-store');
  next();
};

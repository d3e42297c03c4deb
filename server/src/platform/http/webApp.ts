import type { RequestHandler } from 'express';
import express from 'express';
import serveCompressedFiles from 'express-static-gzip';

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "connect-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Serves the built web app from `directory`. Every route of the app gets index.html. */
export function createWebAppHandler(directory: string): RequestHandler {
  return express
    .Router()
    .use((request, response, next) => {
      // Asset names carry a content hash.
      const isAsset = request.path.startsWith('/assets/');
      response.set(
        'Cache-Control',
        isAsset ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      response.set('Content-Security-Policy', CONTENT_SECURITY_POLICY);
      next();
    })
    .use(
      serveCompressedFiles(directory, {
        index: false,
        enableBrotli: true,
        orderPreference: ['br'],
        serveStatic: { cacheControl: false },
      }),
    )
    .get(/^(?!\/assets\/)/, (_request, response) =>
      response.sendFile('index.html', { root: directory, cacheControl: false }),
    );
}

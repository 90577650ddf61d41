/** Serves the built browser app at `/app/`, from the Brotli and gzip copies that the build makes. */
import { serveStatic } from '@hono/node-server/serve-static';
import type { Hono } from 'hono';
import { CONTENT_SECURITY_POLICY } from './content-security-policy';
import type { HttpEnvironment } from './route';

export function serveBrowserApp(app: Hono<HttpEnvironment>, root: string): void {
  app.on('GET', ['/', '/app'], http => http.redirect('/app/'));
  app.use('/app/*', async (http, next) => {
    await next();
    http.header('Content-Security-Policy', CONTENT_SECURITY_POLICY);
    // Asset names contain a content hash.
    const isImmutable = http.res.ok && http.req.path.startsWith('/app/assets/');
    http.header('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  app.get(
    '/app/*',
    serveStatic({
      root,
      precompressed: true,
      rewriteRequestPath: path => path.slice('/app'.length),
    })
  );
  app.get('/app/assets/*', http => http.notFound());
  app.get('/app/*', serveStatic({ root, path: 'index.html' }));
}

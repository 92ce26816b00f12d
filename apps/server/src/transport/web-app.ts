import { Refusal } from '@errand/contract';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../runtime/services';
import { sendProblem } from './problems';

/** A bundler puts a hash of the content in these names. */
const HASHED_NAME = /[-.][0-9a-f]{32}\./;

function tileOrigins({ tiles }: Settings): string[] {
  return tiles ? [new URL(tiles.url.replace('{s}', 'any')).origin.replace('//any.', '//*.')] : [];
}

/** Serves the built web app, whose own router takes every path that is not a file or part of the API. */
export async function serveWebApp(scope: FastifyInstance, settings: Settings): Promise<void> {
  const { webRoot } = settings;
  await scope.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', ...tileOrigins(settings)],
        connectSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        // TLS ends at the operator's proxy, and the demo has none.
        upgradeInsecureRequests: null,
      },
    },
    // Tile servers ask to know which site uses them.
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
  });
  if (webRoot) {
    await scope.register(fastifyStatic, {
      root: webRoot,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, path) =>
        response.setHeader('cache-control', HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache'),
    });
  }
  scope.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    const isAppPath = webRoot && wantsPage && !request.url.startsWith('/v1/');
    return isAppPath ? reply.sendFile('index.html') : sendProblem(reply, new Refusal('not_found'));
  });
}

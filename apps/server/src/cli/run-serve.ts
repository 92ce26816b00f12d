import { databaseOn } from '../db/database';
import { serverPool } from '../db/server-pool';
import { postgresBus } from '../providers/bus-postgres';
import { smtpSender } from '../providers/codes/smtp-sender';
import { createLog } from '../runtime/log';
import { dataDir, openServerDatabase } from './database';
import { printResult } from './output';
import { builtRoots, untilAskedToStop } from './process';
import { readSettings, ServeSettings, tilesOf } from './settings';
import { assembleServices, startServer } from './start-server';

/** Whatever is still unfinished by then is cut off, which is as safe as a crash. */
const STOP_WITHIN_MS = 20_000;

export async function runServe(): Promise<void> {
  const env = readSettings(ServeSettings);
  // Migrates on connections of its own, free of the timeouts that requests have.
  await (await openServerDatabase(env.DATABASE_URL)).destroy();
  const log = createLog(env.LOG_LEVEL ?? 'info');
  const db = databaseOn(serverPool(env.DATABASE_URL, 'requests'));
  const bus = postgresBus(env.DATABASE_URL, log);
  try {
    const services = assembleServices({
      db,
      bus,
      log,
      codes: smtpSender(env.SMTP_URL, env.MAIL_FROM),
      settings: {
        secret: env.ERRAND_SECRET,
        dataDir: dataDir(),
        proxyHops: env.PROXY_HOPS,
        ...builtRoots(),
        iceServers: env.ICE_SERVERS,
        supportContact: env.SUPPORT_CONTACT ?? null,
        tiles: tilesOf(env),
        demo: null,
      },
    });
    const server = await startServer(services, { host: env.HOST, port: env.PORT });
    const stopping = untilAskedToStop();
    const url = `http://localhost:${server.port}`;
    printResult({ url }, `Errand Booking is serving at ${url}. Payments are local: no money moves.`);
    await stopping;
    setTimeout(() => {
      log.warn('Stopping without waiting for the work that is left');
      process.exit();
    }, STOP_WITHIN_MS).unref();
    await server.stop();
  } finally {
    await Promise.all([bus.close(), db.destroy()]);
  }
}

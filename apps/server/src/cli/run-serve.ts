import { smtpSender } from '../providers/codes/smtp-sender';
import { dataDir, openServerDatabase } from './database';
import { printResult } from './output';
import { builtWebRoot, untilAskedToStop } from './process';
import { readSettings, ServeSettings, tilesOf } from './settings';
import { assembleServices, startServer } from './start-server';

export async function runServe(): Promise<void> {
  const env = readSettings(ServeSettings);
  const db = await openServerDatabase(env.DATABASE_URL);
  try {
    const services = assembleServices({
      db,
      codes: smtpSender(env.SMTP_URL, env.MAIL_FROM),
      settings: {
        secret: env.ERRAND_SECRET,
        dataDir: dataDir(),
        proxyHops: env.PROXY_HOPS,
        webRoot: builtWebRoot(),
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
    await server.stop();
  } finally {
    await db.destroy();
  }
}

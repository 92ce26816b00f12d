import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** The web app is built into a folder beside the server's own. */
export function builtWebRoot(): string | null {
  const folder = process.env.ERRAND_WEB_DIR ?? fileURLToPath(new URL('../web', import.meta.url));
  return existsSync(folder) ? folder : null;
}

/** The listeners stay, because Ctrl+C reaches us twice under npm, and the second must not cut the shutdown short. */
export function untilAskedToStop(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
}

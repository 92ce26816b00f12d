import { type SpawnOptions, spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

export function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

/** Runs `build` unless `outDir` was built from these same inputs. The stamp is written last, so a cut build reruns. */
export async function unlessUpToDate(outDir: string, inputs: string[], build: () => Promise<void>): Promise<void> {
  const hash = createHash('sha256');
  for (const file of [...inputs, 'package-lock.json', 'scripts/lib'].flatMap((input) => filesIn(join(root, input)))) {
    hash.update(file).update(readFileSync(file));
  }
  const fingerprint = hash.digest('hex');
  const stamp = join(outDir, '.built-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  await build();
  writeFileSync(stamp, fingerprint);
}

/** Runs a package's command with this Node, and gives its exit code. */
export async function runTool(tool: string, args: string[], options: SpawnOptions = {}): Promise<number> {
  const cwd = String(options.cwd ?? root);
  const manifest = createRequire(join(cwd, 'package.json')).resolve(`${tool}/package.json`);
  const { bin } = JSON.parse(readFileSync(manifest, 'utf8')) as { bin: string | Record<string, string> };
  const script = join(dirname(manifest), typeof bin === 'string' ? bin : (bin[tool] ?? ''));
  const [code] = await once(spawn(process.execPath, [script, ...args], { stdio: 'inherit', cwd, ...options }), 'exit');
  return code ?? 1;
}

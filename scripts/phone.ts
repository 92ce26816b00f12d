import { join } from 'node:path';
import { root, runTool } from './lib/step';

process.exitCode = await runTool('expo', ['start', '--go', ...process.argv.slice(2)], {
  cwd: join(root, 'apps/mobile'),
});

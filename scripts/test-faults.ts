import { buildServer } from './lib/build';
import { runTool } from './lib/step';

await buildServer();
process.exitCode = await runTool('vitest', ['run', '--config=tests/faults/vitest.config.ts', ...process.argv.slice(2)]);

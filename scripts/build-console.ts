import { buildConsole } from './lib/build';

await buildConsole();

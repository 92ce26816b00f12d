import { join } from 'node:path';
import { exportApp } from './lib/build';
import { root } from './lib/step';

// These bundles catch an import that only the web accepts.
await exportApp(['ios', 'android'], join(root, 'apps/mobile/dist'));

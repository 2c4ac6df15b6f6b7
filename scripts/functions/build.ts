import { buildSync } from 'esbuild';

import functionsPackage from '@/functions/package.json';

// Everything but the Firebase SDKs is bundled, because a deployment uploads only `functions/` and not `domain/`.
buildSync({
  entryPoints: ['functions/src/index.ts'],
  outfile: 'functions/lib/index.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(functionsPackage.dependencies),
  logLevel: 'warning',
});

import {readFileSync} from 'node:fs';

import {build} from 'esbuild';

const {dependencies} = JSON.parse(
  readFileSync(new URL('package.json', import.meta.url), 'utf8'),
);

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/admin.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  charset: 'utf8',
  // The domain is TypeScript source, so it is built in.
  external: Object.keys(dependencies).filter(
    name => name !== '@hitoiki/domain',
  ),
});

import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import { VARIANTS } from './variants';

// Usage: npm run screenshots -- [AREA[/SCENE]] [--variants NAME,NAME] [--workers COUNT]
const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    variants: { type: 'string', default: Object.keys(VARIANTS).join(',') },
    workers: { type: 'string', default: '50%' },
  },
});
const [areaFilter = '', sceneFilter = ''] = positionals[0]?.split('/') ?? [];

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    `scenes/[^/]*${areaFilter}`,
    `--grep=\\.ts .*${sceneFilter}`,
    `--workers=${values.workers}`,
    ...values.variants.split(',').map((name) => `--project=*${name}*`),
  ],
  { stdio: 'inherit' },
);
process.exitCode = status ?? 1;

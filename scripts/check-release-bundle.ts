import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT, runChecks, runTool, type Checks } from './checks/run-checks';

interface PackageLock {
  packages: Record<string, { dev?: boolean; devDependencies?: Record<string, string> }>;
}

const PLATFORMS = ['ios', 'android'];

const EXPECTED_FONTS = [
  'Inter_400Regular',
  'Inter_600SemiBold',
  'Inter_700Bold',
  'Inter_800ExtraBold',
  'Ionicons',
];

const readJson = (...segments: string[]): unknown =>
  JSON.parse(readFileSync(path.join(...segments), 'utf8'));

/** The declared devDependencies, and the packages that only they need. */
function listDevPackageDirectories(): Set<string> {
  const { packages } = readJson(REPOSITORY_ROOT, 'package-lock.json') as PackageLock;
  return new Set([
    ...Object.keys(packages['']?.devDependencies ?? {}).map((name) => `node_modules/${name}`),
    ...Object.keys(packages).filter((directory) => packages[directory]?.dev),
  ]);
}

/** Returns paths relative to the repository. */
function listBundledSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => (readJson(bundleDirectory, name) as { sources: string[] }).sources)
    .map((source) => source.replace(REPOSITORY_ROOT, '').replace(/^\//, ''));
}

function createBundleChecks(outputDirectory: string, platform: string): Checks {
  const sources = listBundledSources(outputDirectory, platform);

  return {
    [`${platform}: the bundle holds the release entry, store billing and the trusted list`]() {
      const expectedSources = [
        'index.ts',
        'src/App.tsx',
        'src/platform/phone/billing/store-billing.ts',
        'generated/trusted-list.json',
      ];
      assert.deepEqual(
        expectedSources.filter((source) => !sources.includes(source)),
        [],
      );
    },
    [`${platform}: nothing comes from dev/, test/, scripts/ or a test file`]() {
      assert.deepEqual(
        sources.filter((source) => /^(dev|test|scripts)\/|^src\/.*\.(test|fake)\./.test(source)),
        [],
      );
    },
    [`${platform}: nothing comes from a devDependency`]() {
      const devDirectories = listDevPackageDirectories();
      const packageDirectories = new Set(
        sources.flatMap((source) => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(source) ?? []),
      );
      assert.deepEqual(
        [...packageDirectories].filter((directory) => devDirectories.has(directory)),
        [],
      );
    },
    [`${platform}: only the fonts in use are bundled`]() {
      const fonts = sources.filter((source) => /\.(ttf|otf)$/.test(source));
      assert.deepEqual(fonts.map((source) => path.parse(source).name).sort(), EXPECTED_FONTS);
    },
  };
}

runChecks((outputDirectory) => {
  runTool('expo', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  return Object.fromEntries(
    PLATFORMS.flatMap((platform) => Object.entries(createBundleChecks(outputDirectory, platform))),
  );
});

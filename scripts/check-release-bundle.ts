import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { TrustedList } from '@/parsers/trusted-list/trusted-list.types';

import { REPOSITORY_ROOT, runChecks, runTool, type Checks } from './checks/run-checks';
import { TRUSTED_LIST_PATH } from './trusted-list/assert-trusted-list.cjs';

interface PackageLock {
  packages: Record<string, { dev?: boolean; devDependencies?: Record<string, string> }>;
}

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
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

/** Returns each source's text by its path in the repository. JSON modules have no source map. */
function readBundledSources(bundleDirectory: string): Map<string, string | null | undefined> {
  const sourceMaps = readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .map((name) => readJson(bundleDirectory, name) as SourceMap);
  return new Map(
    sourceMaps.flatMap(({ sources, sourcesContent }) =>
      sources.map((source, index) => [
        source.replace(REPOSITORY_ROOT, '').replace(/^\//, ''),
        sourcesContent[index],
      ]),
    ),
  );
}

function createBundleChecks(outputDirectory: string, platform: string): Checks {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const textBySource = readBundledSources(bundleDirectory);
  const sources = [...textBySource.keys()];

  return {
    [`${platform}: the bundle holds the release entry and store billing`]() {
      const expectedSources = [
        'index.ts',
        'src/App.tsx',
        'src/platform/phone/billing/store-billing.ts',
      ];
      assert.deepEqual(
        expectedSources.filter((source) => !sources.includes(source)),
        [],
      );
    },
    [`${platform}: the bundle holds the trusted list`]() {
      const { nextUpdateAt } = readJson(TRUSTED_LIST_PATH) as TrustedList;
      const hasList = readdirSync(bundleDirectory)
        .filter((name) => name.endsWith('.hbc'))
        .some((name) => readFileSync(path.join(bundleDirectory, name)).includes(nextUpdateAt));
      assert.ok(hasList, `The bytecode lacks the list's nextUpdateAt ${nextUpdateAt}`);
    },
    [`${platform}: the bundle holds NativeWind's compiled styles`]() {
      const stylesPath = `node_modules/react-native-css-interop/.cache/${platform}.js`;
      assert.match(textBySource.get(stylesPath) ?? '', /bg-background/, `${stylesPath} is empty`);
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

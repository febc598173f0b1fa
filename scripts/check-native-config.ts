import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { createAndroidChecks, type AndroidIntrospection } from './checks/android-checks';
import {
  createAutolinkingChecks,
  listLibraryManifests,
  resolveAutolinking,
} from './checks/autolinking-checks';
import { createIosChecks, type IosIntrospection } from './checks/ios-checks';
import { REPOSITORY_ROOT, runChecks, runTool } from './checks/run-checks';

interface Introspection extends ExpoConfig {
  _internal: { modResults: { ios: IosIntrospection; android: AndroidIntrospection } };
}

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'modules', 'plugins'];
const MAIN_ACTIVITY_PATH = 'android/app/src/main/java/app/faldone/MainActivity.kt';

function introspectConfig(projectRoot: string): Introspection {
  const output = runTool('expo', ['config', '--type', 'introspect', '--json'], projectRoot);
  return JSON.parse(output) as Introspection;
}

function copyProject(outputDirectory: string) {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
}

// In a copy, native projects left by an earlier build neither change nor affect the result.
runChecks((projectRoot) => {
  copyProject(projectRoot);
  const config = introspectConfig(projectRoot);
  runTool('expo', ['prebuild', '--no-install'], projectRoot);
  const { ios, android } = config._internal.modResults;
  const autolinking = resolveAutolinking();

  return {
    ...createIosChecks(ios, path.join(projectRoot, 'ios')),
    ...createAndroidChecks(android, listLibraryManifests(autolinking)),
    ...createAutolinkingChecks(autolinking),
    'A recreated Android activity drops its launch intent before the modules read it'() {
      const source = readFileSync(path.join(projectRoot, MAIN_ACTIVITY_PATH), 'utf8');
      assert.match(source, /FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*super\.onCreate/s);
    },
    'Firebase has no configuration, so it cannot register for push'() {
      assert.equal(config.android?.googleServicesFile, undefined);
      assert.equal(config.ios?.googleServicesFile, undefined);
    },
    'The configuration resolves its plugins and assets from dev/ too'() {
      const devRoot = path.join(REPOSITORY_ROOT, 'dev');
      const { icon } = introspectConfig(devRoot);
      assert.ok(icon && existsSync(path.join(devRoot, icon)), `icon ${String(icon)} is missing`);
    },
  };
});

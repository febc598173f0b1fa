import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT, runTool, type Checks } from './run-checks';

interface AppleModule {
  packageName: string;
  pods: { podspecDir: string }[];
  modules: { class: string }[];
}

interface AndroidModule {
  packageName: string;
  projects?: { sourceDir: string; modules: { classifier: string }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

/** Directory in modules/, and the name that `requireNativeModule` uses. */
const LOCAL_MODULES = { 'store-billing': 'StoreBilling', 'native-files': 'NativeFiles' };

const REACT_NATIVE_PACKAGES = [
  'react-native-nitro-modules',
  'react-native-quick-base64',
  'react-native-quick-crypto',
  'react-native-tcp-socket',
];

const TCP_SOCKET_CLIENT_PATH =
  'node_modules/react-native-tcp-socket/android/src/main/java/com/asterinet/react/tcpsocket/TcpSocketClient.java';

const runAutolinking = (command: string, platform: string): unknown =>
  JSON.parse(runTool('expo-modules-autolinking', [command, '--platform', platform, '--json']));

export function resolveAutolinking() {
  return {
    apple: (runAutolinking('resolve', 'apple') as { modules: AppleModule[] }).modules,
    android: (runAutolinking('resolve', 'android') as { modules: AndroidModule[] }).modules,
    reactNativeIos: runAutolinking('react-native-config', 'ios') as ReactNativeConfig,
    reactNativeAndroid: runAutolinking('react-native-config', 'android') as ReactNativeConfig,
  };
}

type Autolinking = ReturnType<typeof resolveAutolinking>;

/** The manifests in node_modules that Gradle merges into the app's. */
export function listLibraryManifests({ android, reactNativeAndroid }: Autolinking): string[] {
  return [
    ...android.flatMap(({ projects }) => projects ?? []),
    ...Object.values(reactNativeAndroid.dependencies).flatMap(
      ({ platforms }) => platforms.android ?? [],
    ),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((filePath) => existsSync(filePath));
}

function assertFileIncludes(filePath: string, expectedTexts: string[]) {
  const content = readFileSync(filePath, 'utf8');
  for (const text of expectedTexts) assert.ok(content.includes(text), `${filePath} lacks ${text}`);
}

// Autolinking omits a module without a podspec and accepts a class that does not exist.
function createLocalModuleChecks(
  autolinking: Autolinking,
  directory: string,
  name: string,
): Checks {
  return {
    [`modules/${directory} links on iOS, and its class exists`]() {
      const linked = autolinking.apple.find(({ packageName }) => packageName === directory);
      const [pod, definition] = [linked?.pods[0], linked?.modules[0]];
      assert.ok(pod && definition, `${directory} is not linked`);
      assertFileIncludes(path.join(pod.podspecDir, `${definition.class}.swift`), [
        `public final class ${definition.class}: Module`,
        `Name("${name}")`,
      ]);
    },
    [`modules/${directory} links on Android, and its class exists`]() {
      const linked = autolinking.android.find(({ packageName }) => packageName === directory);
      const project = linked?.projects?.[0];
      const segments = project?.modules[0]?.classifier.split('.');
      assert.ok(project && segments, `${directory} is not linked`);
      assertFileIncludes(`${path.join(project.sourceDir, 'src/main/java', ...segments)}.kt`, [
        `package ${segments.slice(0, -1).join('.')}\n`,
        `class ${segments.slice(-1).join()} : Module()`,
        `Name("${name}")`,
      ]);
    },
  };
}

export function createAutolinkingChecks(autolinking: Autolinking): Checks {
  const localModuleChecks = Object.entries(LOCAL_MODULES).flatMap(([directory, name]) =>
    Object.entries(createLocalModuleChecks(autolinking, directory, name)),
  );

  return {
    ...Object.fromEntries(localModuleChecks),
    'The socket and cryptography packages link on both platforms'() {
      for (const { dependencies } of [autolinking.reactNativeIos, autolinking.reactNativeAndroid]) {
        assert.deepEqual(
          REACT_NATIVE_PACKAGES.filter((name) => !(name in dependencies)),
          [],
        );
      }
    },
    'No update or telemetry module is linked'() {
      const names = [...autolinking.apple, ...autolinking.android].map((item) => item.packageName);
      assert.deepEqual(
        names.filter((name) => /^expo-(updates|insights|observe|app-metrics)$/.test(name)),
        [],
      );
    },
    'Every patch in patches/ is applied'() {
      const patchPaths = readdirSync(path.join(REPOSITORY_ROOT, 'patches')).map((name) =>
        path.join('patches', name),
      );
      execFileSync('git', ['apply', '--reverse', '--check', ...patchPaths], {
        cwd: REPOSITORY_ROOT,
      });
    },
    "Android verifies the mail server's host name, within a timeout"() {
      assertFileIncludes(path.join(REPOSITORY_ROOT, TCP_SOCKET_CLIENT_PATH), [
        'setEndpointIdentificationAlgorithm("HTTPS")',
        'factory.createSocket(plainSocket, host, port, true)',
        'setSoTimeout(handshakeTimeout)',
      ]);
    },
  };
}

import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const REPOSITORY_ROOT = path.join(__dirname, '..', '..');

/** Each key states a fact, and its function throws when the fact does not hold. */
export type Checks = Record<string, () => void>;

/** Runs an installed tool without network access, and returns its standard output. */
export function runTool(name: string, toolArguments: string[], cwd = REPOSITORY_ROOT): string {
  return execFileSync(path.join(REPOSITORY_ROOT, 'node_modules', '.bin', name), toolArguments, {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: Infinity,
  });
}

/** Runs every check, also after a failure, and sets the exit code. */
export function runChecks(createChecks: (temporaryDirectory: string) => Checks): void {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'faldone-check-'));
  try {
    for (const [fact, check] of Object.entries(createChecks(temporaryDirectory))) {
      try {
        check();
        console.log(`ok      ${fact}`);
      } catch (error) {
        console.error(`FAILED  ${fact}\n${String(error)}`);
        process.exitCode = 1;
      }
    }
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

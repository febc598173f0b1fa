import { runInThisContext } from 'node:vm';

/** Runs `work` with the device in `timeZone`, an IANA name. */
export async function withTimeZone<Result>(timeZone: string, work: () => Result | Promise<Result>) {
  // Jest gives tests a copy of process.env, and only the original changes the zone of Date.
  const { env } = runInThisContext('process') as NodeJS.Process;
  const previousTimeZone = env.TZ;
  env.TZ = timeZone;
  try {
    return await work();
  } finally {
    if (previousTimeZone === undefined) delete env.TZ;
    else env.TZ = previousTimeZone;
  }
}

const fs = require('node:fs');
const path = require('node:path');

const TRUSTED_LIST_PATH = path.join(__dirname, '..', '..', 'generated', 'trusted-list.json');
const REMEDY = 'Run "npm run update-trusted-list" and build again.';

/**
 * SOURCE_DATE_EPOCH, in seconds, replaces the clock so that a build from a fixed list is repeatable.
 * @param {Record<string, string | undefined>} environment
 */
function getBuildTime({ SOURCE_DATE_EPOCH: epoch }) {
  if (!epoch) return new Date();
  if (!/^\d{1,12}$/.test(epoch)) {
    throw new Error(`SOURCE_DATE_EPOCH must be a number of seconds, not "${epoch}".`);
  }
  return new Date(Number(epoch) * 1000);
}

/** @param {string} filePath */
function readNextUpdateTime(filePath) {
  try {
    return new Date(
      Date.parse(JSON.parse(fs.readFileSync(filePath, 'utf8')).nextUpdateAt),
    ).toISOString();
  } catch (error) {
    throw new Error(`The trusted list ${filePath} is unreadable. ${REMEDY}`, { cause: error });
  }
}

/**
 * Without a current list a release would show real signatures as Indeterminate, or trust a
 * withdrawn authority.
 * @param {{ filePath: string, now: Date }} options
 */
function assertTrustedListIsCurrent({ filePath, now }) {
  if (!fs.existsSync(filePath)) {
    throw new Error(`The trusted list ${filePath} is missing. ${REMEDY}`);
  }
  const nextUpdateAt = readNextUpdateTime(filePath);
  if (nextUpdateAt < now.toISOString()) {
    throw new Error(
      `The trusted list ${filePath} is past its next update, ${nextUpdateAt}, at build time ${now.toISOString()}. ${REMEDY}`,
    );
  }
}

module.exports = { assertTrustedListIsCurrent, getBuildTime, TRUSTED_LIST_PATH };

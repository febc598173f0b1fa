import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { assertTrustedListIsCurrent, getBuildTime } from './assert-trusted-list.cjs';

describe('assertTrustedListIsCurrent', () => {
  const list = JSON.stringify({ nextUpdateAt: '2026-07-01T00:00:00.000Z' });
  let filePath: string;
  const assertOn = (date: string) => () =>
    assertTrustedListIsCurrent({ filePath, now: new Date(date) });

  beforeEach(() => {
    filePath = path.join(mkdtempSync(path.join(tmpdir(), 'trusted-list-')), 'list.json');
  });
  afterEach(() => rmSync(path.dirname(filePath), { recursive: true }));

  it('accepts a list before its next update', () => {
    writeFileSync(filePath, list);

    expect(assertOn('2026-06-30')).not.toThrow();
  });

  it('rejects a list after its next update and names the date', () => {
    writeFileSync(filePath, list);

    expect(assertOn('2026-07-02')).toThrow(/past its next update, 2026-07-01/);
  });

  it('rejects a missing list and names the command', () => {
    expect(assertOn('2026-06-30')).toThrow(/missing.*npm run update-trusted-list/);
  });

  it.each(['', '{}', 'null', '{"nextUpdateAt":"soon"}'])('rejects the file content %j', (text) => {
    writeFileSync(filePath, text);

    expect(assertOn('2026-06-30')).toThrow(/unreadable/);
  });
});

describe('getBuildTime', () => {
  it('reads SOURCE_DATE_EPOCH as seconds', () => {
    expect(getBuildTime({ SOURCE_DATE_EPOCH: '1767225600' })).toEqual(new Date('2026-01-01'));
  });

  it('rejects a SOURCE_DATE_EPOCH that is not a number', () => {
    expect(() => getBuildTime({ SOURCE_DATE_EPOCH: '2026-01-01' })).toThrow(/SOURCE_DATE_EPOCH/);
  });
});

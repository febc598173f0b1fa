import { MAX_FILE_SIZE } from '@/constants/limits';

import {
  collectEvents,
  disconnectDuringMessage,
  INITIAL_CURSOR,
  replyTo,
  startImapFixture,
} from '../../../test/support/imap';
import type { MailEvent } from '../mail-client';

function buildMessages(...uids: number[]) {
  return uids.map((uid) => ({ uid, bytes: Buffer.from(`body ${uid}`) }));
}

function describeEvent(event: MailEvent): string {
  if (event.type === 'folder') return `${event.pendingCount} pending in ${event.uidValidity}`;
  return `${event.uid}: ${event.type === 'message' ? Buffer.from(event.bytes) : event.type}`;
}

async function fetchAll(
  { client, account }: Awaited<ReturnType<typeof startImapFixture>>,
  cursor: Parameters<typeof client.fetchSince>[1] = INITIAL_CURSOR,
) {
  return (await collectEvents(client.fetchSince(account, cursor))).map(describeEvent);
}

function listBodyCommands(commands: readonly string[]) {
  return commands.filter((command) => command.includes('BODY'));
}

describe('testConnection', () => {
  it.each([
    ['Contabilità', 'Contabilit&AOA-'],
    ['R&D "2026"', 'R&-D \\"2026\\"'],
    ['~peter/mail/台北/日本語', '~peter/mail/&U,BTFw-/&ZeVnLIqe-'],
    ['a\r\nb', 'a&AA0ACg-b'],
  ])('encodes the folder name %j', async (folder, expectedName) => {
    const { client, account, server } = await startImapFixture();

    await client.testConnection({ ...account, folder });

    expect(server.commands).toContain(`EXAMINE "${expectedName}"`);
  });

  it('reports a missing folder with the server text', async () => {
    const { client, account } = await startImapFixture({
      intercept: replyTo(/^EXAMINE/, '$tag NO [NONEXISTENT] No such mailbox'),
    });

    await expect(client.testConnection(account)).rejects.toMatchObject({
      code: 'folder-not-found',
      serverText: 'No such mailbox',
    });
  });
});

describe('fetchSince', () => {
  it('yields the messages after the cursor', async () => {
    const fixture = await startImapFixture({ messages: buildMessages(3, 8, 9) });

    const events = await fetchAll(fixture, { uidValidity: 1, lastUid: 3 });

    expect(events).toEqual(['2 pending in 1', '8: body 8', '9: body 9']);
  });

  it('yields every message of a folder that spans several size batches', async () => {
    const uids = Array.from({ length: 401 }, (_, index) => index * 2 + 1);
    const fixture = await startImapFixture({ messages: buildMessages(...uids) });

    expect((await fetchAll(fixture)).slice(1)).toEqual(uids.map((uid) => `${uid}: body ${uid}`));
  });

  it('fetches no body when nothing is new', async () => {
    const fixture = await startImapFixture({ messages: buildMessages(3) });

    expect(await fetchAll(fixture, { uidValidity: 1, lastUid: 3 })).toEqual(['0 pending in 1']);
    expect(listBodyCommands(fixture.server.commands)).toEqual([]);
  });

  it('starts again when UIDVALIDITY has changed', async () => {
    const fixture = await startImapFixture({ uidValidity: 2, messages: buildMessages(1) });

    const events = await fetchAll(fixture, { uidValidity: 1, lastUid: 40 });

    expect(events).toEqual(['1 pending in 2', '1: body 1']);
  });

  it('downloads no message before the consumer asks for it', async () => {
    const { client, account, server } = await startImapFixture({ messages: buildMessages(1, 2) });

    for await (const event of client.fetchSince(account, INITIAL_CURSOR)) {
      if (event.type === 'message') break;
    }

    expect(listBodyCommands(server.commands)).toHaveLength(1);
  });

  it('downloads only the header of an oversized message', async () => {
    const oversizedMessage = { uid: 1, bytes: Buffer.alloc(1), reportedSize: MAX_FILE_SIZE + 1 };
    const fixture = await startImapFixture({ messages: [oversizedMessage, ...buildMessages(2)] });

    expect(await fetchAll(fixture)).toEqual(['2 pending in 1', '1: oversized', '2: body 2']);
    expect(listBodyCommands(fixture.server.commands)[0]).toBe('UID FETCH 1 (BODY.PEEK[]<0.65536>)');
  });

  it('reports an oversized message whose size the server understates', async () => {
    const oversizedMessage = { uid: 1, bytes: Buffer.alloc(MAX_FILE_SIZE * 1.1), reportedSize: 9 };
    const fixture = await startImapFixture({ messages: [oversizedMessage, ...buildMessages(2)] });

    expect(await fetchAll(fixture)).toEqual(['2 pending in 1', '1: oversized', '2: body 2']);
  });

  it('skips a message that was deleted after the search', async () => {
    const fixture = await startImapFixture({
      messages: buildMessages(1, 2),
      intercept: replyTo(/^UID FETCH 1 \(BODY/, '* 1 EXPUNGE\r\n$tag OK done'),
    });

    expect(await fetchAll(fixture)).toEqual(['2 pending in 1', '2: body 2']);
  });

  it('finds the body among unsolicited responses when the UID follows it', async () => {
    const reply = '* 5 FETCH (UID 9 FLAGS ())\r\n* 1 FETCH (BODY[]<0> {2}\r\nhi UID 1)\r\n$tag OK';
    const fixture = await startImapFixture({
      messages: buildMessages(1),
      intercept: replyTo(/BODY/, reply),
    });

    expect(await fetchAll(fixture)).toEqual(['1 pending in 1', '1: hi']);
  });

  it('rejects instead of yielding a truncated message', async () => {
    const fixture = await startImapFixture({
      messages: buildMessages(1),
      intercept: disconnectDuringMessage(1),
    });

    await expect(fetchAll(fixture)).rejects.toMatchObject({ code: 'connection-lost' });
  });

  it('reports a refused message and yields the later ones', async () => {
    const fixture = await startImapFixture({
      messages: buildMessages(1, 2),
      intercept: replyTo(/^UID FETCH 1 \(BODY/, '$tag NO Message is corrupt'),
    });

    expect(await fetchAll(fixture)).toEqual(['2 pending in 1', '1: refused', '2: body 2']);
  });

  it('yields in UID order a message that is refused only once', async () => {
    const refuseBody = replyTo(/BODY/, '$tag NO Busy');
    const fixture = await startImapFixture({ messages: buildMessages(1, 2) });
    const { script, commands } = fixture.server;
    script.intercept = (request) =>
      listBodyCommands(commands).length === 1 && !!refuseBody?.(request);

    expect(await fetchAll(fixture)).toEqual(['2 pending in 1', '1: body 1', '2: body 2']);
  });

  it('rejects instead of skipping while the server refuses every message', async () => {
    const fixture = await startImapFixture({
      messages: buildMessages(1, 2),
      intercept: replyTo(/BODY/, '$tag NO Disk error'),
    });

    await expect(fetchAll(fixture)).rejects.toMatchObject({ code: 'server-error' });
  });
});

import { File, Paths } from 'expo-file-system';

import { captureAppState, describeOn } from '../../../../test/support/phone';
import { decodeText, setUpPhoneFiles, writeTextFile } from '../../../../test/support/phone-files';
import type { IncomingFile } from '../../incoming-files';

import { createShareReceiver } from './share-receiver';

const mockSystem = {
  linkingUrl: null as string | null,
  payloads: [] as { value: string; shareType: string }[],
  emitLink: () => {},
  clearStore: () => {},
};

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-linking', () => ({
  addEventListener: (_: string, listener: () => void) => (mockSystem.emitLink = listener),
  getLinkingURL: () => mockSystem.linkingUrl,
  clearInitialURL: () => (mockSystem.linkingUrl = null),
}));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => mockSystem.payloads,
  clearSharedPayloads() {
    mockSystem.payloads = [];
    mockSystem.clearStore();
  },
}));

function setUpReceiver() {
  Object.assign(mockSystem, { linkingUrl: null, payloads: [], clearStore: () => {} });
  const emitAppState = captureAppState();
  const { source, offerFile } = setUpPhoneFiles();
  const receiver = createShareReceiver(source);
  const batches: IncomingFile[][] = [];
  const subscribe = () => receiver.subscribe((files) => batches.push(files));
  async function listDeliveredNames() {
    await new Promise((resolve) => setTimeout(resolve));
    return batches.map((files) => files.map(({ name }) => name));
  }
  return { offerFile, emitAppState, subscribe, batches, listDeliveredNames };
}

function storeShare(values: string[], shareType = 'file') {
  mockSystem.payloads = values.map((value) => ({ value, shareType }));
  mockSystem.linkingUrl = 'faldone://expo-sharing';
}

it('delivers the share that launched the app as one batch', async () => {
  const { offerFile, subscribe, listDeliveredNames } = setUpReceiver();
  storeShare([offerFile('a.xml'), offerFile('b.zip')]);

  subscribe();

  expect(await listDeliveredNames()).toEqual([['a.xml', 'b.zip']]);
});

it('delivers the opened file that launched the app', async () => {
  const { offerFile, subscribe, listDeliveredNames } = setUpReceiver();
  mockSystem.linkingUrl = offerFile('a.p7m');

  subscribe();

  expect(await listDeliveredNames()).toEqual([['a.p7m']]);
});

it('delivers once when both the link and the foreground report a file', async () => {
  const { offerFile, emitAppState, subscribe, listDeliveredNames } = setUpReceiver();
  subscribe();
  mockSystem.linkingUrl = offerFile('a.p7m');

  mockSystem.emitLink();
  emitAppState('active');

  expect(await listDeliveredNames()).toEqual([['a.p7m']]);
});

it('delivers a share that arrives without a link event', async () => {
  const { offerFile, emitAppState, subscribe, listDeliveredNames } = setUpReceiver();
  subscribe();
  storeShare([offerFile('a.xml')]);

  emitAppState('active');

  expect(await listDeliveredNames()).toEqual([['a.xml']]);
});

it('keeps every share that arrives before there is a listener', async () => {
  const { offerFile, subscribe, listDeliveredNames } = setUpReceiver();
  for (const name of ['a.xml', 'b.xml']) {
    storeShare([offerFile(name)]);
    mockSystem.emitLink();
    await listDeliveredNames();
  }

  subscribe();

  expect(await listDeliveredNames()).toEqual([['a.xml'], ['b.xml']]);
});

it('does not deliver a share again to a later listener', async () => {
  const { offerFile, subscribe, listDeliveredNames } = setUpReceiver();
  storeShare([offerFile('a.xml')]);
  const unsubscribe = subscribe();
  await listDeliveredNames();

  unsubscribe();
  subscribe();

  expect(await listDeliveredNames()).toEqual([['a.xml']]);
});

it('ignores a shared web address', async () => {
  const { subscribe, listDeliveredNames } = setUpReceiver();
  storeShare(['https://example.test/a.xml'], 'url');

  subscribe();

  expect(await listDeliveredNames()).toEqual([]);
});

it("ignores a link to one of the app's own files", async () => {
  const { subscribe, listDeliveredNames } = setUpReceiver();
  mockSystem.linkingUrl = writeTextFile(Paths.join(Paths.document, 'archive/archive.db'), 'rows');

  subscribe();

  expect(await listDeliveredNames()).toEqual([]);
});

describeOn('android', () => {
  it('delivers an XML file, which the library labels as text', async () => {
    const { offerFile, subscribe, listDeliveredNames } = setUpReceiver();
    storeShare([offerFile('a.xml')], 'text');

    subscribe();

    expect(await listDeliveredNames()).toEqual([['a.xml']]);
  });
});

describeOn('ios', () => {
  it("keeps a shared file readable after the extension's store is cleared", async () => {
    const { subscribe, batches, listDeliveredNames } = setUpReceiver();
    const sharedFile = new File(Paths.cache, 'Library/Caches/expo-sharing/1/a.xml');
    storeShare([writeTextFile(sharedFile.uri, 'invoice')]);
    mockSystem.clearStore = () => sharedFile.parentDirectory.delete();

    subscribe();
    await listDeliveredNames();

    expect(decodeText(await batches[0]?.[0]?.read(100))).toBe('invoice');
  });
});

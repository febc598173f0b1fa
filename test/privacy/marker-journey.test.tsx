import { readFileSync } from 'node:fs';
import { Socket } from 'node:net';
import { inspect } from 'node:util';

import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeAds } from '../../dev/ads.fake';
import { buildPec } from '../builders/email';
import { buildEnvelope } from '../builders/envelope';
import { buildInvoiceBytes, DEFAULT_IBAN } from '../builders/invoice';
import { createIncomingFile } from '../../dev/file-picker.fake';
import { listFilesRecursively } from '../support/archive-contents';
import { pressButton } from '../support/press-button';
import { launchApp } from '../support/render-app';
import { createTestInstall } from '../support/test-services';

const SUPPLIER_NAME = 'Zafferano Forniture';
const MARKERS = new RegExp(`zafferano|00990000036|${DEFAULT_IBAN}|98.?765.?43`, 'i');
const CONSOLE_METHODS = ['debug', 'log', 'info', 'warn', 'error'] as const;
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

/** A PEC message around a signed invoice, with a marker in every kind of field. */
async function buildMarkedFile() {
  const invoice = buildInvoiceBytes({
    supplier: { name: SUPPLIER_NAME, vatId: 'IT00990000036' },
    number: 'ZAFFERANO-1',
    date: '2027-01-08',
    lines: [{ description: 'Pistilli di zafferano', unitPrice: '98765.43', vatNature: 'N4' }],
    payments: [{ dueDate: '2027-01-20' }],
  });
  const attachments = [{ fileName: 'zafferano.xml.p7m', content: await buildEnvelope(invoice) }];
  const message = buildPec({ subject: 'Ordine di zafferano', text: 'Zafferano', attachments });
  return createIncomingFile('zafferano.eml', message);
}

/** Replaces every way out with a recorder, so that no attempt reaches a network. */
function recordRequests() {
  const recordRequest = jest.fn();
  for (const name of NETWORK_GLOBALS) {
    Object.defineProperty(globalThis, name, { value: recordRequest, configurable: true });
  }
  jest.spyOn(Socket.prototype, 'connect').mockImplementation(recordRequest);
  return recordRequest;
}

/** Returns what left the encrypted archive during a first run, an import, a search and a detail. */
async function runJourney() {
  const { platform, rootDirectory } = createTestInstall();
  const ads = createFakeAds();
  platform.AdSlot = ads.AdSlot;
  platform.notifications.permission.status = 'granted';
  platform.filePicker.queuePick([await buildMarkedFile()]);
  const requests = recordRequests();
  const logs = CONSOLE_METHODS.map((method) => jest.spyOn(console, method));
  const preferenceWrites = jest.spyOn(platform.preferenceStorage, 'setItem');
  const reminderWrites = jest.spyOn(platform.notifications, 'replaceReminders');

  const { navigate } = await launchApp(platform);
  await pressButton('Accept');
  await pressButton('Import files');
  await screen.findAllByText(/ZAFFERANO-1/);

  await navigate('Tabs', { screen: 'Documents' });
  await userEvent.type(await screen.findByLabelText('Search documents'), 'pistilli zafferano', {
    submitEditing: true,
  });
  await screen.findByText(/^1 result/i);
  await pressButton(new RegExp(SUPPLIER_NAME));
  await screen.findByText('Pistilli di zafferano');
  const adCountOnDetail = screen.queryAllByTestId(/^ad-/).length;
  await waitFor(() => expect(platform.notifications.reminders).not.toHaveLength(0));

  return {
    adProps: ads.receivedProps,
    adCountOnDetail,
    requests: requests.mock.calls,
    logs: logs.flatMap((log) => log.mock.calls),
    preferences: preferenceWrites.mock.calls,
    reminders: reminderWrites.mock.calls.flat(2),
    files: listFilesRecursively(rootDirectory).map((path) => path + readFileSync(path, 'latin1')),
  };
}

describe('a journey through documents that hold marker strings', () => {
  let journey: Awaited<ReturnType<typeof runJourney>>;
  const findMarker = (value: unknown) =>
    MARKERS.exec(inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null }))?.[0];

  beforeAll(async () => {
    journey = await runJourney();
  });

  it('gives an ad its slot id and nothing else', () => {
    expect(new Set(journey.adProps.map((props) => JSON.stringify(props)))).toEqual(
      new Set(['{"slotId":"documents-list"}']),
    );
  });

  it('shows no ad on a detail', () => {
    expect(journey.adCountOnDetail).toBe(0);
  });

  it.each(['preferences', 'reminders', 'files'] as const)('writes %s without a marker', (name) => {
    expect(journey[name]).not.toHaveLength(0);
    expect(findMarker(journey[name])).toBeUndefined();
  });

  it('logs no marker', () => {
    expect(findMarker(journey.logs)).toBeUndefined();
  });

  it('makes no request', () => {
    expect(journey.requests).toEqual([]);
  });
});

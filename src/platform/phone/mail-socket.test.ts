import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createImapClient } from '../imap/imap-client';

const nativeSockets = {
  connect: jest.fn(),
  startTLS: jest.fn(),
  write: jest.fn(),
  end: jest.fn(),
  destroy: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.TcpSockets = nativeSockets;
// The library reads its native module on import.
const { connectPhoneSocket } = jest.requireActual<typeof import('./mail-socket')>('./mail-socket');

beforeEach(() => jest.clearAllMocks());

function startConnection() {
  const result = createImapClient(connectPhoneSocket).testConnection({
    host: 'imap.example',
    port: 993,
    isTlsEnabled: true,
    username: 'anna',
    password: 'secret',
    folder: 'INBOX',
  });
  const [id] = nativeSockets.connect.mock.calls[0];
  const emit = (name: string, fields = {}) => DeviceEventEmitter.emit(name, { id, ...fields });
  const receive = async (text: string) => {
    emit('data', { data: btoa(`${text}\r\n`) });
    await new Promise((resolve) => setImmediate(resolve));
  };
  return { result, emit, receive };
}

describe('connectPhoneSocket', () => {
  it('logs in over TLS when the greeting arrives before the connect event', async () => {
    const { result, emit, receive } = startConnection();

    await receive('* OK ready');
    emit('connect', { connection: {} });
    await receive('A1 OK');
    await receive('* 4 EXISTS\r\n* OK [UIDVALIDITY 1] ok\r\nA2 OK');

    await expect(result).resolves.toEqual({ messageCount: 4 });
    expect(atob(nativeSockets.write.mock.calls[0][1])).toBe('A1 LOGIN "anna" "secret"\r\n');
  });

  it('passes no option that weakens certificate verification', async () => {
    const { result, emit } = startConnection();
    emit('close');

    await expect(result).rejects.toMatchObject({ code: 'unreachable' });
    expect(nativeSockets.startTLS.mock.calls[0][1]).toEqual({
      host: 'imap.example',
      port: 993,
      connectTimeout: 15_000,
    });
  });

  it.each([
    ['TLS handshake failed: No subjectAltNames on the certificate match', 'tls-failed'],
    ['The operation couldn’t be completed. (kCFStreamErrorDomainSSL error -9807.)', 'tls-failed'],
    ['Unable to resolve host "SSL.example"', 'unreachable'],
  ])('reports the native error "%s" as %s', async (error, code) => {
    const { result, emit } = startConnection();

    emit('error', { error });

    await expect(result).rejects.toMatchObject({ code });
  });

  it('writes nothing after the server has ended the connection', async () => {
    const { result, emit, receive } = startConnection();

    emit('connect', { connection: {} });
    void receive('* OK ready');
    emit('end');

    await expect(result).rejects.toMatchObject({ code: 'connection-lost' });
    expect(nativeSockets.write).not.toHaveBeenCalled();
  });
});

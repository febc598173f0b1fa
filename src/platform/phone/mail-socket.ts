import TcpSocket from 'react-native-tcp-socket';

import { MAIL_TIMEOUT_MS } from '../imap/response-stream';
import type { ConnectSocket } from '../mail-socket';

/** The native side reports only text: our Android patch's prefix, or the iOS error domain. */
const TLS_FAILURE = /^TLS handshake failed|kCFStreamErrorDomainSSL/;

export const connectPhoneSocket: ConnectSocket = ({ host, port, isTlsEnabled }, listener) => {
  // Never add `ca`: on iOS it turns off both chain and host name verification.
  const options = { host, port, connectTimeout: MAIL_TIMEOUT_MS };
  const onConnect = () => listener.onConnect();
  const socket = isTlsEnabled
    ? TcpSocket.connectTLS(options, onConnect)
    : TcpSocket.createConnection(options, onConnect);

  // Without `setEncoding` every chunk is bytes.
  socket.on('data', (chunk) => listener.onData(chunk as Uint8Array));
  socket.on('error', ({ message }) => {
    listener.onError({ isTlsFailure: TLS_FAILURE.test(message), description: message });
  });
  // The library releases the native socket on `end`, and a later write crashes on Android.
  socket.on('end', () => listener.onClose());
  socket.on('close', () => listener.onClose());

  return {
    write: (bytes) => void socket.write(bytes),
    destroy: () => void socket.destroy(),
  };
};

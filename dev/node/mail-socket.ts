import net from 'node:net';
import tls from 'node:tls';

import type { ConnectSocket } from '@/platform/mail-socket';

/** `certificateAuthorityPem` replaces the system's roots; the host name is still verified. */
export function createNodeSocketConnector(certificateAuthorityPem: string): ConnectSocket {
  return ({ host, port, isTlsEnabled }, listener) => {
    let isHandshaking = false;
    const onConnect = () => {
      isHandshaking = false;
      listener.onConnect();
    };
    const socket = isTlsEnabled
      ? tls.connect({ host, port, ca: certificateAuthorityPem }, onConnect)
      : net.connect({ host, port }, onConnect);

    if (isTlsEnabled) socket.once('connect', () => (isHandshaking = true));
    socket.setNoDelay();
    socket.on('data', (chunk: Uint8Array) => listener.onData(chunk));
    socket.on('error', ({ message }: Error) => {
      listener.onError({ isTlsFailure: isHandshaking, description: message });
    });
    socket.on('close', () => listener.onClose());

    return {
      write: (bytes) => void socket.write(bytes),
      destroy: () => void socket.destroy(),
    };
  };
}

import type { MailLogin } from './mail-client';

export type SocketAddress = Pick<MailLogin, 'host' | 'port' | 'isTlsEnabled'>;

export interface SocketListener {
  /** With TLS, called only after the certificate chain and the host name are verified. */
  onConnect(): void;
  onData(chunk: Uint8Array): void;
  onError(failure: { isTlsFailure: boolean; description: string }): void;
  onClose(): void;
}

export interface MailSocket {
  write(bytes: Uint8Array): void;
  /** Also cancels a connection attempt. */
  destroy(): void;
}

/** Never calls `listener` before it returns. */
export type ConnectSocket = (address: SocketAddress, listener: SocketListener) => MailSocket;

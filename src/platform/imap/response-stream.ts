import { MailError } from '../mail-client';
import type { ConnectSocket, SocketAddress } from '../mail-socket';
import { createResponseParser, MAX_RESPONSE_SIZE, type ImapResponse } from './response-parser';

/** The longest silence while a response is awaited; a slow download that advances has no limit. */
export const MAIL_TIMEOUT_MS = 15_000;

export interface ResponseStream {
  /** Rejects once the connection has failed and the responses received before are consumed. */
  read(): Promise<ImapResponse>;
  /** Does nothing after a failure, which the next `read` reports. */
  write(bytes: Uint8Array): void;
  close(): void;
}

export function openResponseStream(
  connectSocket: ConnectSocket,
  address: SocketAddress,
): ResponseStream {
  const endpoint = `${address.host}:${address.port}`;
  const parseChunk = createResponseParser();
  let responses: ImapResponse[] = [];
  let readIndex = 0;
  let sizeSinceWrite = 0;
  let isConnected = false;
  let failure: MailError | null = null;
  let notifyReader: (() => void) | null = null;

  const socket = connectSocket(address, {
    onConnect() {
      isConnected = true;
      notifyReader?.();
    },
    onData(chunk) {
      if (failure) return;
      try {
        receiveChunk(chunk);
      } catch (error) {
        if (!(error instanceof MailError)) throw error;
        closeWithError(error);
      }
      notifyReader?.();
    },
    onError({ isTlsFailure, description }) {
      closeWithError(
        isTlsFailure
          ? new MailError('tls-failed', `TLS handshake with ${endpoint} failed`, description)
          : createDisconnectionError(),
      );
    },
    onClose: () => closeWithError(createDisconnectionError()),
  });

  function receiveChunk(chunk: Uint8Array) {
    sizeSinceWrite += chunk.length;
    if (sizeSinceWrite > MAX_RESPONSE_SIZE) {
      throw new MailError(
        'server-error',
        `response size ${sizeSinceWrite} exceeds MAX_RESPONSE_SIZE ${MAX_RESPONSE_SIZE}`,
      );
    }
    for (const response of parseChunk(chunk)) responses.push(response);
  }

  function createDisconnectionError(): MailError {
    return isConnected
      ? new MailError('connection-lost', `connection to ${endpoint} closed`)
      : new MailError('unreachable', `cannot connect to ${endpoint}`);
  }

  function closeWithError(error: MailError) {
    if (failure) return;
    failure = error;
    socket.destroy();
    notifyReader?.();
  }

  function waitForActivity(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => {
        closeWithError(
          new MailError('timeout', `${endpoint} sent nothing for ${MAIL_TIMEOUT_MS} ms`),
        );
      }, MAIL_TIMEOUT_MS);
      notifyReader = () => {
        clearTimeout(timer);
        notifyReader = null;
        resolve();
      };
    });
  }

  function takeResponse(): ImapResponse | undefined {
    const response = responses[readIndex];
    if (response) readIndex += 1;
    if (readIndex === responses.length) {
      responses = [];
      readIndex = 0;
    }
    return response;
  }

  return {
    async read() {
      for (;;) {
        // Android can deliver the greeting before the connect event, when a write still throws.
        const response = isConnected ? takeResponse() : undefined;
        if (response) return response;
        if (failure) throw failure;
        await waitForActivity();
      }
    },
    write(bytes) {
      sizeSinceWrite = 0;
      if (!failure) socket.write(bytes);
    },
    close: () => closeWithError(createDisconnectionError()),
  };
}

import { MAX_FILE_SIZE, MEBIBYTE } from '@/constants/limits';
import type { Bytes } from '@/lib/bytes';

import { MailError } from '../mail-client';

/** One message and the protocol text around it. */
export const MAX_RESPONSE_SIZE = MAX_FILE_SIZE + MEBIBYTE;

const LINE_FEED = 0x0a;
/** Only data responses carry literals; the free text of a status line may also end in `{n}`. */
const DATA_RESPONSE = /^\* (?!OK|NO|BAD|BYE|PREAUTH)/i;
const LITERAL_MARKER = /\{(\d+)\}$/;

export interface ImapResponse {
  /** The response without its line ends; each literal is left as its `{n}` marker. */
  text: string;
  literals: Bytes[];
}

/** Returns a function that takes chunks split at any byte and returns the completed responses. */
export function createResponseParser(): (chunk: Uint8Array) => ImapResponse[] {
  const decoder = new TextDecoder();
  let response: ImapResponse = { text: '', literals: [] };
  let line = '';
  let unfilledLiteral = new Uint8Array(0);

  function finishLine(): ImapResponse | null {
    const completeLine = line.trimEnd();
    line = '';
    response.text += completeLine;

    const marker = DATA_RESPONSE.test(response.text) ? LITERAL_MARKER.exec(completeLine) : null;
    if (marker) {
      unfilledLiteral = allocateLiteral(Number(marker[1]), response.literals);
      response.literals.push(unfilledLiteral);
      return null;
    }
    const completeResponse = response;
    response = { text: '', literals: [] };
    return completeResponse;
  }

  return (chunk) => {
    const responses: ImapResponse[] = [];
    let offset = 0;
    while (offset < chunk.length) {
      if (unfilledLiteral.length > 0) {
        const part = chunk.subarray(offset, offset + unfilledLiteral.length);
        unfilledLiteral.set(part);
        unfilledLiteral = unfilledLiteral.subarray(part.length);
        offset += part.length;
        continue;
      }
      const lineFeedIndex = chunk.indexOf(LINE_FEED, offset);
      const end = lineFeedIndex === -1 ? chunk.length : lineFeedIndex + 1;
      line += decoder.decode(chunk.subarray(offset, end), { stream: true });
      offset = end;
      const completeResponse = lineFeedIndex === -1 ? null : finishLine();
      if (completeResponse) responses.push(completeResponse);
    }
    return responses;
  };
}

function allocateLiteral(size: number, earlierLiterals: readonly Bytes[]): Bytes {
  const totalSize = earlierLiterals.reduce((sum, literal) => sum + literal.length, size);
  if (totalSize > MAX_RESPONSE_SIZE) {
    throw new MailError(
      'server-error',
      `literal size ${totalSize} exceeds MAX_RESPONSE_SIZE ${MAX_RESPONSE_SIZE}`,
    );
  }
  return new Uint8Array(size);
}

import { CodedError } from '@/lib/errors';

export type ParseErrorCode =
  | 'xml-truncated'
  | 'xml-malformed'
  | 'xml-unknown-encoding'
  | 'invoice-incomplete'
  | 'invoice-unreadable-amount'
  | 'invoice-unreadable-date'
  | 'envelope-truncated'
  | 'envelope-malformed'
  | 'email-malformed'
  | 'zip-malformed'
  | 'zip-password-protected'
  | 'zip-unsupported-compression'
  | 'zip-entry-corrupt'
  | 'too-many-entries'
  | 'file-too-large';

export class ParseError extends CodedError<ParseErrorCode> {}

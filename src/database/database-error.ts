import { CodedError } from '@/lib/errors';

export type DatabaseErrorCode = 'encryption-inactive' | 'database-unreadable' | 'database-too-new';

export class DatabaseError extends CodedError<DatabaseErrorCode> {}

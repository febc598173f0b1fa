import { calendarSyncSchema } from './calendar-sync';
import { contactsSchema } from './contacts';
import { deadlinesSchema } from './deadlines';
import { documentsSchema } from './documents';
import { invoicesSchema } from './invoices';
import { mailSchema } from './mail';
import { searchSchema } from './search';
import { tagsSchema } from './tags';

export const initialSchema = [
  contactsSchema,
  documentsSchema,
  invoicesSchema,
  deadlinesSchema,
  calendarSyncSchema,
  searchSchema,
  tagsSchema,
  mailSchema,
].join('\n');

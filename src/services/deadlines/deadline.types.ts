import type { IsoDate } from '@/lib/dates';

/** What the user can set. An instalment's deadline takes only the title, date and reminder. */
export interface DeadlineInput {
  /** Null makes an instalment's deadline carry the counterparty's name. */
  title: string | null;
  date: IsoDate;
  amountCents: number | null;
  /** True for money to collect, false for money to pay. */
  isReceivable: boolean;
  documentId: number | null;
  reminderMinutes: number | null;
}

export interface Deadline extends DeadlineInput {
  id: number;
  /** The user's title, else the counterparty's name. */
  displayTitle: string;
  currency: string;
  isDone: boolean;
  instalment: DeadlineInstalment | null;
}

export interface DeadlineInstalment {
  invoiceId: number;
  invoiceNumber: string;
  counterpartyName: string;
  index: number;
  /** Counted from 1, in order of due date. */
  number: number;
  count: number;
  paidCents: number;
}

export interface DeadlinePage {
  deadlines: Deadline[];
  totalCount: number;
}

export interface DayCounts {
  date: IsoDate;
  deadlineCount: number;
  openCount: number;
}

export interface OpenSum {
  currency: string;
  isReceivable: boolean;
  openCents: number;
}

export interface CalendarMonth {
  startDate: IsoDate;
  days: DayCounts[];
  openSums: OpenSum[];
}

/** The open deadlines of one date that have the same reminder. They share one notification. */
export interface ReminderGroup {
  date: IsoDate;
  reminderMinutes: number;
  firstDeadlineId: number;
  deadlineCount: number;
}

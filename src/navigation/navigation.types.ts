import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { IsoDate } from '@/lib/dates';
import type { DocumentFilters, DocumentSort } from '@/services/search/search.types';

export type TabParamList = {
  Documents: undefined;
  Contacts: undefined;
  Calendar: { date: IsoDate } | undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  MissingKey: undefined;
  ArchiveFailure: undefined;
  Crash: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  DocumentResults: {
    title: string;
    overline?: string;
    filters: DocumentFilters;
    sort?: DocumentSort;
  };
  Import: undefined;
  InvoiceDetail: { documentId: number };
  InvoiceLines: { documentId: number; number: string; currency: string };
  InvoiceComparison: { copyId: number };
  DocumentDetail: { documentId: number };
  SignatureReport: { documentId: number };
  Overview: undefined;
  ContactDetail: { contactId: number };
  ContactForm: { contactId?: number } | undefined;
  DeadlineForm: { deadlineId?: number; date?: IsoDate; documentId?: number } | undefined;
  Settings: undefined;
  OwnVatId: undefined;
  ExportBackup: undefined;
  ImportBackup: undefined;
  /** `destination` replaces the Paywall after a purchase; without it the user goes back. */
  Paywall: { destination?: 'MailAccounts' | 'AccountantExport' | 'Tags' } | undefined;
  Tags: undefined;
  AccountantExport: undefined;
  MailAccounts: undefined;
  MailAccountForm: { accountId?: string } | undefined;
  LegalNotes: undefined;
  Licenses: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

import { createBackupService } from './backup/backup.service';
import { createBulkService } from './bulk/bulk.service';
import { createCalendarSyncService } from './calendar-sync/calendar-sync.service';
import { createContactService } from './contacts/contact.service';
import { createDeadlineService } from './deadlines/deadline.service';
import { createReminderService } from './deadlines/reminder.service';
import { createDocumentService } from './documents/document.service';
import { createAccountantExportService } from './exports/accountant-export.service';
import { createExportService } from './exports/export.service';
import { createImportService } from './import/import.service';
import { createInvoiceCopyService } from './invoices/invoice-copy.service';
import { createInvoiceService } from './invoices/invoice.service';
import { createMailAccountService } from './mail/mail-account.service';
import { createMailSyncService } from './mail/mail-sync.service';
import { createOverviewService } from './overview/overview.service';
import { createOwnIdService } from './own-id/own-id.service';
import { createPaymentService } from './payments/payment.service';
import { createEntitlementService } from './pro/entitlement.service';
import { createSavedSearchService } from './search/saved-search.service';
import { createSearchService } from './search/search.service';
import type { ServiceContext } from './service-context';
import { createTagService } from './tags/tag.service';

export type Services = ReturnType<typeof createServices>;

/** Builds the services of an open archive. Each group may use the groups before it. */
export function createServices(context: ServiceContext) {
  const core = {
    ...context,
    entitlementService: createEntitlementService(context),
    documentService: createDocumentService(context),
    invoiceService: createInvoiceService(context),
    invoiceCopyService: createInvoiceCopyService(context),
    paymentService: createPaymentService(context),
    ownIdService: createOwnIdService(context),
    importService: createImportService(context),
    searchService: createSearchService(context),
    savedSearchService: createSavedSearchService(context),
    contactService: createContactService(context),
    deadlineService: createDeadlineService(context),
    overviewService: createOverviewService(context),
    backupService: createBackupService(context),
  };
  const features = {
    ...core,
    tagService: createTagService(core),
    reminderService: createReminderService(core),
    calendarSyncService: createCalendarSyncService(core),
    exportService: createExportService(core),
    mailAccountService: createMailAccountService(core),
  };
  return {
    ...features,
    bulkService: createBulkService(features),
    accountantExportService: createAccountantExportService(features),
    mailSyncService: createMailSyncService(features),
  };
}

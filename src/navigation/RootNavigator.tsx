import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ExportBackupScreen } from '@/screens/backup/ExportBackupScreen';
import { ImportBackupScreen } from '@/screens/backup/ImportBackupScreen';
import { DeadlineFormScreen } from '@/screens/calendar/DeadlineFormScreen';
import { ContactDetailScreen } from '@/screens/contacts/ContactDetailScreen';
import { ContactFormScreen } from '@/screens/contacts/ContactFormScreen';
import { DocumentDetailScreen } from '@/screens/document-detail/DocumentDetailScreen';
import { DocumentResultsScreen } from '@/screens/documents/DocumentResultsScreen';
import { AccountantExportScreen } from '@/screens/exports/AccountantExportScreen';
import { ImportScreen } from '@/screens/import/ImportScreen';
import { InvoiceComparisonScreen } from '@/screens/invoice/InvoiceComparisonScreen';
import { InvoiceDetailScreen } from '@/screens/invoice/InvoiceDetailScreen';
import { InvoiceLinesScreen } from '@/screens/invoice/InvoiceLinesScreen';
import { LegalNotesScreen } from '@/screens/legal/LegalNotesScreen';
import { LicensesScreen } from '@/screens/legal/LicensesScreen';
import { PrivacyScreen } from '@/screens/legal/PrivacyScreen';
import { MailAccountFormScreen } from '@/screens/mail/MailAccountFormScreen';
import { MailAccountsScreen } from '@/screens/mail/MailAccountsScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { OverviewScreen } from '@/screens/overview/OverviewScreen';
import { PaywallScreen } from '@/screens/pro/PaywallScreen';
import { ArchiveFailureScreen } from '@/screens/recovery/ArchiveFailureScreen';
import { MissingKeyScreen } from '@/screens/recovery/MissingKeyScreen';
import { OwnVatIdScreen } from '@/screens/settings/OwnVatIdScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SignatureReportScreen } from '@/screens/signature/SignatureReportScreen';
import { TagsScreen } from '@/screens/tags/TagsScreen';

import type { AppStage } from './app-stage';
import type { RootStackParamList } from './navigation.types';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// A native modal would cover the app's sheets, dialogs and toast on iOS.
const FROM_BOTTOM = { animation: 'slide_from_bottom' } as const;

/** The archive's routes exist only in the `main` stage, so nothing can navigate past Onboarding. */
export function RootNavigator({ stage }: { stage: AppStage }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {stage === 'onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
      {stage === 'missing-key' && <Stack.Screen name="MissingKey" component={MissingKeyScreen} />}
      {stage === 'failed' && (
        <Stack.Screen name="ArchiveFailure" component={ArchiveFailureScreen} />
      )}
      {stage === 'main' && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="DocumentResults" component={DocumentResultsScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
          <Stack.Screen name="InvoiceLines" component={InvoiceLinesScreen} />
          <Stack.Screen name="InvoiceComparison" component={InvoiceComparisonScreen} />
          <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
          <Stack.Screen name="SignatureReport" component={SignatureReportScreen} />
          <Stack.Screen name="Overview" component={OverviewScreen} />
          <Stack.Screen name="ContactDetail" component={ContactDetailScreen} />
          <Stack.Screen name="ContactForm" component={ContactFormScreen} options={FROM_BOTTOM} />
          <Stack.Screen name="DeadlineForm" component={DeadlineFormScreen} options={FROM_BOTTOM} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="OwnVatId" component={OwnVatIdScreen} />
          <Stack.Screen name="ExportBackup" component={ExportBackupScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} options={FROM_BOTTOM} />
          <Stack.Screen name="Tags" component={TagsScreen} />
          <Stack.Screen name="AccountantExport" component={AccountantExportScreen} />
          <Stack.Screen name="MailAccounts" component={MailAccountsScreen} />
          <Stack.Screen name="MailAccountForm" component={MailAccountFormScreen} />
        </Stack.Group>
      )}
      <Stack.Group navigationKey={stage}>
        <Stack.Screen name="LegalNotes" component={LegalNotesScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="ImportBackup" component={ImportBackupScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

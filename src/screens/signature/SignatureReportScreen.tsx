import { useTranslation } from 'react-i18next';

import { MissingDocument } from '@/components/document-detail/MissingDocument';
import { SignatureReportContent } from '@/components/signature/SignatureReportContent';
import { DetailSkeleton } from '@/components/ui/DetailSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useExportActions } from '@/hooks/exports/useExportActions';
import { useSignatureReport } from '@/hooks/signature/useSignatureReport';
import type { ScreenProps } from '@/navigation/navigation.types';

export function SignatureReportScreen({ navigation, route }: ScreenProps<'SignatureReport'>) {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const query = useSignatureReport(documentId);
  const { shareSignatureReport, isExporting } = useExportActions(documentId);

  const shareButton = query.data?.view && (
    <IconButton
      icon="share-outline"
      accessibilityLabel={t('signature.sharePdf')}
      isDisabled={isExporting}
      onPress={shareSignatureReport}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('signature.title')}
          action={shareButton}
          onBack={navigation.goBack}
        />
      }
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {({ signedFileName, view }) => {
          if (signedFileName === null) return <MissingDocument />;
          if (view) return <SignatureReportContent view={view} fileName={signedFileName} />;
          return (
            <EmptyState
              icon="shield-outline"
              title={t('signature.unsigned.title')}
              message={t('signature.unsigned.message')}
            />
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailActionBar } from '@/components/document-detail/DetailActionBar';
import { DetailList } from '@/components/document-detail/DetailList';
import { MissingDocument } from '@/components/document-detail/MissingDocument';
import { DetailSkeleton } from '@/components/ui/DetailSkeleton';
import { IconButton } from '@/components/ui/IconButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDocumentDetail } from '@/hooks/document-detail/useDocumentDetail';
import { useDeleteDocuments } from '@/hooks/useDeleteDocuments';
import type { ScreenProps } from '@/navigation/navigation.types';
import { getFormatLabel } from '@/services/documents/format-label';

export function DocumentDetailScreen({ navigation, route }: ScreenProps<'DocumentDetail'>) {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const { query, showAllContents } = useDocumentDetail(documentId);
  const deleteDocuments = useDeleteDocuments(navigation.goBack);
  const detail = query.isError ? null : query.data;
  const document = detail?.document;
  const formatLabel = document && getFormatLabel(document, t);
  const isEmail = document?.format === 'email';

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          overline={isEmail ? formatLabel : undefined}
          title={isEmail ? document.title : formatLabel}
          onBack={navigation.goBack}
          action={
            document && (
              <IconButton
                icon="trash-outline"
                accessibilityLabel={t('common.delete')}
                onPress={() => deleteDocuments([documentId])}
              />
            )
          }
        />
      }
      footer={detail && <DetailActionBar detail={detail} />}
    >
      <QueryBoundary
        query={query}
        skeleton={
          <View className="px-page">
            <DetailSkeleton />
          </View>
        }
      >
        {(loadedDetail) =>
          loadedDetail ? (
            <DetailList detail={loadedDetail} onShowAllContents={showAllContents} />
          ) : (
            <MissingDocument />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { useServices } from '@/hooks/useServices';

import { FileRow } from './FileRow';
import { LoadFailedBanner } from './LoadFailedBanner';

/** The "Came from" section, with its header. It renders nothing for a file imported by itself. */
export function SourceFiles({ documentId }: { documentId: number }) {
  const { t } = useTranslation();
  const { documentService } = useServices();
  const openDocument = useOpenDocument();
  const query = useQuery({
    queryKey: ['document-containers', documentId],
    queryFn: () => documentService.listContainers(documentId),
  });
  if (query.isError) return <LoadFailedBanner title={t('documentDetail.cameFrom')} query={query} />;
  if (!query.data?.length) return null;

  return (
    <>
      <SectionHeader title={t('documentDetail.cameFrom')} />
      <ListGroup>
        {query.data.map((container) => (
          <FileRow
            key={container.id}
            document={container}
            onPress={() => openDocument(container)}
          />
        ))}
      </ListGroup>
    </>
  );
}

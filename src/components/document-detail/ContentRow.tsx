import { useViewFile } from '@/hooks/exports/useViewFile';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import type { DocumentFormat, DocumentSummary } from '@/services/documents/document.types';

import { DocumentRow } from '../documents/DocumentRow';
import { FileRow } from './FileRow';

interface ContentRowProps {
  document: DocumentSummary;
  containerFormat: DocumentFormat;
}

/** An attachment or a signed file opens in the system viewer; anything else opens its screen. */
export function ContentRow({ document, containerFormat }: ContentRowProps) {
  const openDocument = useOpenDocument();
  const viewFile = useViewFile();

  if (document.format === 'invoice' || document.format === 'email') {
    return <DocumentRow document={document} onPress={() => openDocument(document)} />;
  }
  if (document.format === 'file' && containerFormat !== 'zip') {
    return <FileRow document={document} isExternal onPress={() => viewFile(document.id)} />;
  }
  return <FileRow document={document} onPress={() => openDocument(document)} />;
}

import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListGroupItem } from '@/components/ui/ListGroupItem';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useContentPadding } from '@/components/ui/useContentPadding';
import {
  listBodyItems,
  listContentItems,
  type DetailItem,
} from '@/hooks/document-detail/detail-items';
import type { DocumentDetail } from '@/hooks/document-detail/useDocumentDetail';
import { useFormatters } from '@/hooks/useFormatters';
import { splitTextIntoBlocks } from '@/lib/split-text';
import { buildEmailView } from '@/services/emails/email-view';

import { SignatureRow } from '../signature/SignatureRow';
import { DocumentTags } from '../tags/DocumentTags';
import { BodyBlock } from './BodyBlock';
import { ContentRow } from './ContentRow';
import { DetailSummary } from './DetailSummary';
import { SdiMessageSections } from './SdiMessageSections';
import { SourceFiles } from './SourceFiles';

/** An expanded section must push what follows it down, and not scroll to keep that in view. */
const NO_SCROLL_ANCHORING = { disabled: true };

function ListHeading({ title }: { title: string }) {
  return (
    <View className="py-3">
      <SectionHeader title={title} />
    </View>
  );
}

function ExpandButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <View className="pt-3">
      <Button variant="secondary" isCompact icon="chevron-down" label={label} onPress={onPress} />
    </View>
  );
}

interface DetailListProps {
  detail: DocumentDetail;
  onShowAllContents: () => void;
}

export function DetailList({ detail, onShowAllContents }: DetailListProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const contentPadding = useContentPadding();
  const [isBodyExpanded, setIsBodyExpanded] = useState(false);
  const { document, email, sdiMessage, contents } = detail;

  const emailView = email && buildEmailView(email, t, formatters);
  const bodyText = emailView?.bodyText ?? '';
  const bodyBlocks = useMemo(() => splitTextIntoBlocks(bodyText), [bodyText]);
  // Attachments come first, because the boilerplate of a PEC fills a screen.
  const items = useMemo(
    () => [...listContentItems(contents), ...listBodyItems(bodyBlocks, isBodyExpanded)],
    [bodyBlocks, isBodyExpanded, contents],
  );
  const sdiHeading = sdiMessage && t(`documentDetail.sdi.types.${sdiMessage.type}`);

  function renderItem({ item }: { item: DetailItem }) {
    switch (item.type) {
      case 'body-header':
        return <ListHeading title={t('documentDetail.email.message')} />;
      case 'body-block':
        return <BodyBlock text={item.text} position={item.position} />;
      case 'expand-body': {
        const label = t('documentDetail.email.showAll');
        return <ExpandButton label={label} onPress={() => setIsBodyExpanded(true)} />;
      }
      case 'contents-header':
        return <ListHeading title={t(`documentDetail.${email ? 'attachments' : 'contains'}`)} />;
      case 'content':
        return (
          <ListGroupItem position={item.position}>
            <ContentRow document={item.document} containerFormat={document.format} />
          </ListGroupItem>
        );
      case 'expand-contents': {
        const total = formatters.formatInteger(contents.totalCount);
        const label = t('documentDetail.showAllContents', { total });
        return <ExpandButton label={label} onPress={onShowAllContents} />;
      }
    }
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      contentContainerStyle={contentPadding}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      ListHeaderComponent={
        <View className="gap-3">
          <DetailSummary
            detail={detail}
            heading={emailView?.subject ?? sdiHeading ?? document.fileName}
          />
          <SignatureRow documentId={document.id} />
          {!!emailView?.headers.length && (
            <ListGroup>
              {emailView.headers.map((header) => (
                <KeyValueRow key={header.label} {...header} />
              ))}
            </ListGroup>
          )}
          {sdiMessage && <SdiMessageSections message={sdiMessage} invoices={detail.sdiInvoices} />}
        </View>
      }
      ListFooterComponent={
        <View className="gap-3 pt-3">
          <SourceFiles documentId={document.id} />
          {/* A tag on a document without a row in Documents could never be found. */}
          {detail.isListed && <DocumentTags documentId={document.id} />}
        </View>
      }
    />
  );
}

import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useSignatureReport } from '@/hooks/signature/useSignatureReport';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { LoadFailedBanner } from '../document-detail/LoadFailedBanner';
import { SIGNATURE_STYLES } from './signature-styles';

/** A card that opens the Signature Report. It renders nothing for an unsigned document. */
export function SignatureRow({ documentId }: { documentId: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useSignatureReport(documentId);
  if (query.isError) return <LoadFailedBanner title={t('signature.title')} query={query} />;

  const view = query.data?.view;
  if (!view) return null;
  const { icon, tone } = SIGNATURE_STYLES[view.status];
  const isSignerShown = view.status === 'valid' || view.status === 'not-checked';

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={t(`signature.badge.${view.status}`)}
        subtitle={(isSignerShown ? view.signedBy : null) ?? view.summary}
        hasChevron
        onPress={() => navigation.navigate('SignatureReport', { documentId })}
      />
    </ListGroup>
  );
}

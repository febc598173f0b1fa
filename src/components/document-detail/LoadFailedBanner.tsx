import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

interface LoadFailedBannerProps {
  title: string;
  query: { refetch: () => unknown };
}

/** The error state of one section, on a screen whose other sections have loaded. */
export function LoadFailedBanner({ title, query }: LoadFailedBannerProps) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      title={title}
      message={t('common.loadFailed.title')}
      action={{ label: t('common.tryAgain'), onPress: () => void query.refetch() }}
    />
  );
}

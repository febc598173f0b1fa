import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getFigureFilters, type OpenFigureName } from '@/services/search/open-figures';

import { useServices } from '../useServices';
import { useToday } from '../useToday';

export function useOpenFigures() {
  const { t } = useTranslation();
  const { searchService } = useServices();
  const navigation = useAppNavigation();
  const today = useToday();

  return {
    query: useQuery({
      queryKey: ['documents', 'open-figures', today],
      queryFn: () => searchService.getOpenFigures(),
    }),
    openOverview: () => navigation.navigate('Overview'),
    openFigure: (name: OpenFigureName) =>
      navigation.navigate('DocumentResults', {
        title: t(`documents.summary.${name === 'dueSoon' ? 'dueSoonTitle' : name}`),
        overline: t(`documents.summary.${name === 'toCollect' ? 'issued' : 'received'}`),
        filters: getFigureFilters(name, today),
        sort: { field: 'dueDate', order: 'ascending' },
      }),
  };
}

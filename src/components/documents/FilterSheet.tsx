import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFilterForm } from '@/hooks/documents/useFilterForm';
import { useCounterpartyName } from '@/hooks/documents/useFilterOptions';
import { useResultTotals } from '@/hooks/documents/useResultTotals';
import { useIsPro } from '@/hooks/pro/useProGate';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { DocumentCriteria } from '@/services/search/search.types';
import { changeDocumentQuery } from '@/store/document-query.store';

import { TagFilter } from '../tags/TagFilter';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { AmountFilter } from './AmountFilter';
import { ChoiceFilter } from './ChoiceFilter';
import { CounterpartyFilter } from './CounterpartyFilter';
import { CounterpartySheet } from './CounterpartySheet';
import { DateFilter } from './DateFilter';
import { FilterSection } from './FilterSection';

const KINDS = ['invoice', 'signed', 'email', 'other'] as const;
const DIRECTIONS = [undefined, 'received', 'issued'] as const;
const PAYMENT_STATUSES = ['unpaid', 'partial', 'paid', 'overdue'] as const;
const SIGNATURE_STATUSES = ['valid', 'invalid', 'indeterminate', 'not-checked', 'none'] as const;

function ShowResultsButton(props: { criteria: DocumentCriteria; onPress: () => void }) {
  const { t } = useTranslation();
  const { data, isError } = useResultTotals(props.criteria);
  const count = isError ? undefined : data?.documentCount;
  const label =
    count === undefined ? t('documents.filters.apply') : t('documents.filters.show', { count });
  return <Button label={label} onPress={props.onPress} />;
}

interface FilterSheetProps {
  isOpen: boolean;
  criteria: DocumentCriteria;
  onClose: () => void;
}

export function FilterSheet({ isOpen, criteria, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useFilterForm(criteria.filters);
  const { choices, changeChoices, filters } = form;
  const counterpartyName = useCounterpartyName(choices.counterpartyId);
  const [isChoosingCounterparty, setIsChoosingCounterparty] = useState(false);

  function applyFilters() {
    if (filters) changeDocumentQuery({ filters });
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('documents.filters.title')}
        action={{ label: t('documents.filters.reset'), onPress: form.clearFilters }}
        footer={
          filters ? (
            <ShowResultsButton criteria={{ text: criteria.text, filters }} onPress={applyFilters} />
          ) : (
            <Button isDisabled label={t('documents.filters.fixRange')} onPress={applyFilters} />
          )
        }
      >
        <ChoiceFilter
          title={t('documents.filters.type')}
          options={KINDS}
          getLabel={(kind) => t(`documents.filters.kinds.${kind}`)}
          values={choices.kinds}
          onChange={(kinds) => changeChoices({ kinds })}
        />
        <FilterSection title={t('documents.filters.direction')}>
          <SegmentedControl
            accessibilityLabel={t('documents.filters.direction')}
            options={DIRECTIONS.map((value) => ({
              value,
              label: t(`documents.filters.directions.${value ?? 'any'}`),
            }))}
            value={choices.direction}
            onChange={(direction) => changeChoices({ direction })}
          />
        </FilterSection>
        <ChoiceFilter
          title={t('documents.filters.status')}
          options={PAYMENT_STATUSES}
          getLabel={(status) => t(`documents.filters.statuses.${status}`)}
          values={choices.paymentStatuses}
          onChange={(paymentStatuses) => changeChoices({ paymentStatuses })}
        />
        <DateFilter
          range={choices.dateRange}
          error={form.getError('choices')}
          onChange={(dateRange) => changeChoices({ dateRange })}
        />
        <AmountFilter form={form} />
        <CounterpartyFilter
          name={choices.counterpartyId === undefined ? null : counterpartyName}
          onChoose={() => setIsChoosingCounterparty(true)}
          onClear={() => changeChoices({ counterpartyId: undefined })}
        />
        <ChoiceFilter
          title={t('documents.filters.signature')}
          options={SIGNATURE_STATUSES}
          getLabel={(status) => t(`common.signatureStatus.${status}`)}
          values={choices.signatureStatuses}
          onChange={(signatureStatuses) => changeChoices({ signatureStatuses })}
        />
        <TagFilter
          tagIds={choices.tagIds}
          isPro={useIsPro()}
          onChange={(tagIds) => changeChoices({ tagIds })}
          onLockedPress={() => {
            applyFilters();
            navigation.navigate('Paywall');
          }}
        />
      </Sheet>
      <CounterpartySheet
        isOpen={isChoosingCounterparty}
        onClose={() => setIsChoosingCounterparty(false)}
        onSelect={(counterpartyId) => changeChoices({ counterpartyId })}
      />
    </>
  );
}

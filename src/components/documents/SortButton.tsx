import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDefaultSort } from '@/hooks/documents/useDefaultSort';
import { SORT_FIELDS, type DocumentSort } from '@/services/search/search.types';

import { Button } from '../ui/Button';
import { CheckMark } from '../ui/CheckMark';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';

/** Choosing a field starts with its first order. */
const FIELD_OPTIONS = {
  date: { icon: 'calendar-clear-outline', orders: ['descending', 'ascending'] },
  total: { icon: 'cash-outline', orders: ['descending', 'ascending'] },
  counterparty: { icon: 'person-outline', orders: ['ascending', 'descending'] },
  dueDate: { icon: 'alarm-outline', orders: ['ascending', 'descending'] },
} as const;

interface SortButtonProps {
  sort: DocumentSort;
  size?: 'field';
  onChange: (sort: DocumentSort) => void;
}

export function SortButton({ sort, size, onChange }: SortButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { defaultSort, saveDefaultSort } = useDefaultSort();
  const isDefault = sort.field === defaultSort.field && sort.order === defaultSort.order;
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <IconButton
        size={size}
        icon="swap-vertical"
        accessibilityLabel={t('documents.sort.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('documents.sort.title')}
        action={
          isDefault
            ? undefined
            : { label: t('documents.sort.setDefault'), onPress: () => saveDefaultSort(sort) }
        }
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <ListGroup>
          {SORT_FIELDS.map((field) => (
            <ListRow
              key={field}
              role="radio"
              aria-checked={field === sort.field}
              icon={FIELD_OPTIONS[field].icon}
              title={t(`documents.sort.fields.${field}`)}
              trailing={<CheckMark isChecked={field === sort.field} />}
              onPress={() => onChange({ field, order: FIELD_OPTIONS[field].orders[0] })}
            />
          ))}
        </ListGroup>
        <SegmentedControl
          accessibilityLabel={t('documents.sort.order')}
          options={FIELD_OPTIONS[sort.field].orders.map((order) => ({
            value: order,
            label: t(`documents.sort.orders.${sort.field}.${order}`),
          }))}
          value={sort.order}
          onChange={(order) => onChange({ ...sort, order })}
        />
      </Sheet>
    </>
  );
}

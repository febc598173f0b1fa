import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBulkActions } from '@/hooks/bulk/useBulkActions';

import { TagPicker } from '../tags/TagPicker';
import { ActionSheet } from '../ui/ActionSheet';
import { BottomActionBar } from '../ui/BottomActionBar';
import { Sheet } from '../ui/Sheet';
import { TaskProgress } from '../ui/TaskProgress';
import { BulkActionButton } from './BulkActionButton';

/** Replaces the tab bar while documents are selected. */
export function BulkActionBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documentIds, task, tagChanges, setPaymentStatus, exportPdfs, deleteDocuments } =
    useBulkActions();
  const [openSheet, setOpenSheet] = useState<'tags' | 'status' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const overline = t('common.documentCount', { count: documentIds.length });

  useLayoutEffect(() => {
    const setTabBarStyle = (tabBarStyle: BottomTabNavigationOptions['tabBarStyle']) =>
      navigation.setOptions({ tabBarStyle });
    setTabBarStyle({ display: 'none' });
    return () => setTabBarStyle(undefined);
  }, [navigation]);

  return (
    <>
      <BottomActionBar direction="row">
        {task ? (
          <TaskProgress {...task} />
        ) : (
          <>
            <BulkActionButton
              icon="pricetag-outline"
              label={t('bulk.actions.tag')}
              onPress={() => setOpenSheet('tags')}
            />
            <BulkActionButton
              icon="checkmark-circle-outline"
              label={t('bulk.actions.status')}
              onPress={() => setOpenSheet('status')}
            />
            <BulkActionButton
              icon="share-outline"
              label={t('bulk.actions.pdf')}
              onPress={exportPdfs}
            />
            <BulkActionButton
              icon="trash-outline"
              tone="danger"
              label={t('common.delete')}
              onPress={deleteDocuments}
            />
          </>
        )}
      </BottomActionBar>
      <Sheet
        isOpen={openSheet === 'tags'}
        onClose={closeSheet}
        overline={overline}
        title={t('tags.add')}
      >
        <TagPicker
          documentIds={documentIds}
          isSaving={tagChanges.isPending}
          onAdd={tagChanges.addTag}
          onRemove={tagChanges.removeTag}
        />
      </Sheet>
      <ActionSheet
        isOpen={openSheet === 'status'}
        onClose={closeSheet}
        title={t('bulk.statusTitle')}
        actions={[
          {
            icon: 'checkmark-done-outline',
            label: t('bulk.mark.paid'),
            onPress: () => setPaymentStatus('paid'),
          },
          {
            icon: 'hourglass-outline',
            label: t('bulk.mark.unpaid'),
            description: t('bulk.unpaidDescription'),
            onPress: () => setPaymentStatus('unpaid'),
          },
        ]}
      />
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProGate } from '@/hooks/pro/useProGate';
import { useSaveMutation } from '@/hooks/useSaveMutation';
import { useServices } from '@/hooks/useServices';
import { findTagNameProblem, MAX_TAG_NAME_LENGTH } from '@/services/tags/tag-rules';
import type { Tag, TagSummary } from '@/services/tags/tag.types';

import { ActionSheet } from '../ui/ActionSheet';
import { PromptDialog } from '../ui/PromptDialog';
import { useConfirm } from '../ui/useConfirm';

interface TagActionsProps {
  tag: TagSummary;
  otherTags: readonly Tag[];
  isOpen: boolean;
  onClose: () => void;
}

/** The sheet that renames or deletes `tag`, with the dialogs that follow it. */
export function TagActions({ tag, otherTags, isOpen, onClose }: TagActionsProps) {
  const { t } = useTranslation();
  const { tagService } = useServices();
  const { isPro, withPro } = useProGate();
  const confirm = useConfirm();
  const [isRenaming, setIsRenaming] = useState(false);

  const { mutate: confirmDeletion } = useSaveMutation(async () => {
    const count = tag.documentCount;
    const isConfirmed = await confirm({
      title: t('tags.deletion.title', { name: tag.name }),
      message: count > 0 ? t('tags.deletion.message', { count }) : undefined,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await tagService.deleteTag(tag.id);
  });

  const validateName = (text: string) => {
    const problem = findTagNameProblem(text, otherTags);
    return problem ? t(`tags.problems.${problem}`, { maxLength: MAX_TAG_NAME_LENGTH }) : undefined;
  };

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={tag.name}
        actions={[
          {
            label: t('common.rename'),
            icon: 'pencil-outline',
            isProLocked: !isPro,
            onPress: () => withPro(() => setIsRenaming(true)),
          },
          {
            label: t('common.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            isProLocked: !isPro,
            onPress: () => withPro(() => confirmDeletion()),
          },
        ]}
      />
      <PromptDialog
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        title={t('tags.renameTitle')}
        label={t('tags.name')}
        initialValue={tag.name}
        validate={validateName}
        onSubmit={(text) => tagService.renameTag(tag.id, text)}
      />
    </>
  );
}

import { CodedError } from '@/lib/errors';

import type { UndoableChange } from '../bulk/bulk.types';
import type { EntitlementService } from '../pro/entitlement.service';
import type { ServiceContext } from '../service-context';
import { cleanTagName, findTagNameProblem } from './tag-rules';
import {
  deleteTag,
  deleteTagIfUnused,
  findTagId,
  insertTag,
  linkTag,
  listDocumentTags,
  listTags,
  listTagUsages,
  unlinkTag,
  updateTagName,
} from './tag.repository';
import type { Tag } from './tag.types';

function parseTagName(text: string, otherTags: readonly Tag[] = []): string {
  const problem = findTagNameProblem(text, otherTags);
  if (problem) throw new CodedError(problem, `name of length ${text.length} is ${problem}`);
  return cleanTagName(text);
}

/** Reading needs no subscription, so tags stay visible after PRO lapses. */
export function createTagService({
  database,
  entitlementService,
}: ServiceContext & { entitlementService: EntitlementService }) {
  return {
    listTags: () => listTags(database),

    listDocumentTags: (documentId: number) => listDocumentTags(database, documentId),

    listTagUsages: (documentIds: readonly number[]) => listTagUsages(database, documentIds),

    /** Creates the tag when no tag has this name. */
    async addTag(documentIds: readonly number[], text: string): Promise<UndoableChange> {
      await entitlementService.requirePro();
      const name = parseTagName(text);
      const { tagId, isNewTag, changedIds } = await database.runTransaction(async (transaction) => {
        const existingId = await findTagId(transaction, name);
        const id = existingId ?? (await insertTag(transaction, name));
        const linkedIds = await linkTag(transaction, id, documentIds);
        return { tagId: id, isNewTag: existingId === null, changedIds: linkedIds };
      });
      return {
        changedCount: changedIds.length,
        undo: () =>
          database.runTransaction(async (transaction) => {
            await unlinkTag(transaction, tagId, changedIds);
            if (isNewTag) await deleteTagIfUnused(transaction, tagId);
          }),
      };
    },

    async removeTag(documentIds: readonly number[], tagId: number): Promise<UndoableChange> {
      await entitlementService.requirePro();
      const changedIds = await database.runTransaction((transaction) =>
        unlinkTag(transaction, tagId, documentIds),
      );
      return {
        changedCount: changedIds.length,
        async undo() {
          await database.runTransaction((transaction) => linkTag(transaction, tagId, changedIds));
        },
      };
    },

    async renameTag(tagId: number, text: string): Promise<void> {
      await entitlementService.requirePro();
      await database.runTransaction(async (transaction) => {
        const otherTags = (await listTags(transaction)).filter(({ id }) => id !== tagId);
        await updateTagName(transaction, tagId, parseTagName(text, otherTags));
      });
    },

    async deleteTag(tagId: number): Promise<void> {
      await entitlementService.requirePro();
      await deleteTag(database, tagId);
    },
  };
}

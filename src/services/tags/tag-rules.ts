import { normalizeText } from '@/lib/normalize-text';

import type { Tag, TagUsage } from './tag.types';

export const MAX_TAG_NAME_LENGTH = 40;
const MAX_SUGGESTION_COUNT = 12;

export type TagNameProblem = 'empty' | 'too-long' | 'taken';

export function cleanTagName(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Names that differ only in case are one tag. Decomposing sorts `è` beside `e`. */
export function toSortName(name: string): string {
  return cleanTagName(name).normalize('NFD').toLowerCase();
}

export function findTagByName<Item extends Tag>(tags: readonly Item[], name: string) {
  const sortName = toSortName(name);
  return tags.find((tag) => toSortName(tag.name) === sortName);
}

export function findTagNameProblem(text: string, otherTags: readonly Tag[]): TagNameProblem | null {
  const name = cleanTagName(text);
  if (name === '') return 'empty';
  if (name.length > MAX_TAG_NAME_LENGTH) return 'too-long';
  return findTagByName(otherTags, name) ? 'taken' : null;
}

/** Returns the tags that match `text` and that some of the selected documents lack. */
export function suggestTags(usages: readonly TagUsage[], text: string, documentCount: number) {
  const searchText = normalizeText(cleanTagName(text));
  return usages
    .filter(({ selectedCount }) => selectedCount < documentCount)
    .filter(({ name }) => normalizeText(name).includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);
}

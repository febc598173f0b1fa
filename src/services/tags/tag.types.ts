export interface Tag {
  id: number;
  name: string;
}

export interface TagSummary extends Tag {
  documentCount: number;
}

/** How a tag relates to a set of selected documents. */
export interface TagUsage extends Tag {
  selectedCount: number;
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

export type GroupPosition = 'first' | 'middle' | 'last' | 'only';

const POSITION_CLASSES: Record<GroupPosition, string> = {
  first: 'rounded-t-card border-t',
  middle: '',
  last: 'rounded-b-card border-b',
  only: 'rounded-card border-y',
};

export function getGroupPosition(index: number, rowCount: number): GroupPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}

interface ListGroupItemProps {
  position: GroupPosition;
  /** False for a slice that continues the content above it. */
  hasDivider?: boolean;
  children: ReactNode;
}

/** One row's slice of a ListGroup card, for virtualised lists that render rows separately. */
export function ListGroupItem({ position, hasDivider = true, children }: ListGroupItemProps) {
  return (
    <View
      className={`overflow-hidden border-x border-border bg-surface ${POSITION_CLASSES[position]}`}
    >
      {hasDivider && (position === 'middle' || position === 'last') && <Divider className="mx-4" />}
      {children}
    </View>
  );
}

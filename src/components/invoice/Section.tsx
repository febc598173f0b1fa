import { Children, type ReactNode } from 'react';

import { ListGroup } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';

/** A titled group of rows. It renders nothing without rows. */
export function Section({ title, children }: { title: string; children: ReactNode }) {
  if (Children.toArray(children).length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>{children}</ListGroup>
    </>
  );
}

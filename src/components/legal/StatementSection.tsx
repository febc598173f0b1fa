import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Statement } from './Statement';

interface StatementSectionProps {
  title: string;
  statements: readonly { icon: IconName; title: string; text: string }[];
}

export function StatementSection({ title, statements }: StatementSectionProps) {
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {statements.map((statement) => (
          <Statement key={statement.title} isRow {...statement} />
        ))}
      </ListGroup>
    </>
  );
}

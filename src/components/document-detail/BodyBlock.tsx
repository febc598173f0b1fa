import { ListGroupItem, type GroupPosition } from '@/components/ui/ListGroupItem';
import { Text } from '@/components/ui/Text';

const PADDING_CLASSES: Record<GroupPosition, string> = {
  first: 'pt-4',
  middle: '',
  last: 'pb-4',
  only: 'py-4',
};

/** One slice of the card that holds a message. It is plain text, so nothing remote can load. */
export function BodyBlock({ text, position }: { text: string; position: GroupPosition }) {
  return (
    <ListGroupItem position={position} hasDivider={false}>
      <Text selectable className={`px-4 ${PADDING_CLASSES[position]}`}>
        {text}
      </Text>
    </ListGroupItem>
  );
}

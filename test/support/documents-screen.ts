import { screen, userEvent, waitFor } from '@testing-library/react-native';

interface Element {
  props: { index?: unknown };
  parent: Element | null;
}

/** FlashList recycles its cells, so the order of the tree is not the order on screen. */
function getCellIndex(element: Element | null): number {
  if (!element) throw new Error('element is not inside a FlashList cell');
  const { index } = element.props;
  return typeof index === 'number' ? index : getCellIndex(element.parent);
}

/** Waits until the list shows exactly these rows, each given by a part of its label. */
export function expectRows(labelParts: readonly string[]) {
  return waitFor(() => {
    const rows = screen
      .queryAllByTestId('document-row')
      .sort((a, b) => getCellIndex(a) - getCellIndex(b));
    expect(rows.map(({ props }): unknown => props.accessibilityLabel)).toEqual(
      labelParts.map((part): unknown => expect.stringContaining(part)),
    );
  });
}

export async function searchDocuments(text: string) {
  await userEvent.paste(await screen.findByLabelText('Search documents'), text);
}

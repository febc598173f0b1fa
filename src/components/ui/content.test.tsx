import { fireEvent, screen } from '@testing-library/react-native';

import { inverseColors, lightColors } from '@/constants/design-tokens';

import { renderWithTheme } from '../../../test/support/render-with-theme';
import { Amount } from './Amount';
import { HighlightedText } from './HighlightedText';
import { ListSkeleton } from './ListSkeleton';
import { QueryBoundary } from './QueryBoundary';
import { SummaryCard } from './SummaryCard';
import { Text } from './Text';

describe('QueryBoundary', () => {
  function renderQuery(state: { data?: number; isError?: boolean; refetch?: () => void }) {
    const query = { data: undefined, isError: false, refetch: jest.fn(), ...state };
    renderWithTheme(
      <QueryBoundary query={query} skeleton={<ListSkeleton />}>
        {(count) => <Text>{count} invoices</Text>}
      </QueryBoundary>,
    );
  }

  it('shows the skeleton until there is data', () => {
    renderQuery({});

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('treats zero as data', () => {
    renderQuery({ data: 0 });

    expect(screen.getByText('0 invoices')).toBeOnTheScreen();
  });

  it('replaces outdated data with a retry after a failure', () => {
    const refetch = jest.fn();
    renderQuery({ data: 3, isError: true, refetch });

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.queryByText('3 invoices')).toBeNull();
    expect(refetch).toHaveBeenCalledTimes(1);
  });
});

describe('Amount', () => {
  it('shrinks a long amount to the available width', () => {
    renderWithTheme(<Amount cents={9999999999} />, 'it');
    const amount = screen.getByText('99.999.999,99 €');

    fireEvent(amount, 'layout', { nativeEvent: { layout: { width: 244 } } });

    expect(amount).toHaveStyle({ fontSize: expect.closeTo(30, 0) });
  });
});

describe('SummaryCard', () => {
  it('gives its content the inverse colours in the light appearance', () => {
    renderWithTheme(
      <SummaryCard>
        <Text tone="danger">Overdue</Text>
      </SummaryCard>,
    );

    expect(screen.getByText('Overdue')).toHaveStyle({ color: inverseColors.danger });
  });
});

describe('HighlightedText', () => {
  it('repeats no text when ranges overlap or are out of order', () => {
    const ranges = [
      { start: 7, end: 11 },
      { start: 0, end: 6 },
      { start: 2, end: 4 },
    ];

    renderWithTheme(<HighlightedText text="Stampa catalogo" ranges={ranges} />);

    expect(screen.getByText('Stampa catalogo')).toBeOnTheScreen();
    expect(screen.getByText('cata')).toHaveStyle({ color: lightColors.warning });
  });
});

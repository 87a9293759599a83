import { spacing } from '@/theme/layout';

interface TableSpacing {
  /** The distance from the card to the edge of the screen. */
  margin: number;
  padding: number;
  columnGap: number;
}

const REGULAR_SPACING: TableSpacing = {
  margin: spacing.gutter,
  padding: spacing.md,
  columnGap: spacing.sm,
};
const COMPACT_SPACING: TableSpacing = { margin: 6, padding: 6, columnGap: spacing.xs };
const CARD_BORDER_WIDTH = 1;
/** The width of a long word, "Strengthening", at each size of CellText. */
const LONG_WORD_WIDTHS = { regular: 88, narrow: 75 };

/** To fit more columns, first makes the text smaller and then reduces the spacing. */
export function calculateTableLayout(windowWidth: number, columnCount: number) {
  function calculateColumnWidth({ margin, padding, columnGap }: TableSpacing) {
    const contentWidth = windowWidth - 2 * (margin + CARD_BORDER_WIDTH + padding);
    return (contentWidth - columnGap * (columnCount - 1)) / columnCount;
  }

  const fitsRegularSpacing = calculateColumnWidth(REGULAR_SPACING) >= LONG_WORD_WIDTHS.narrow;
  const tableSpacing = fitsRegularSpacing ? REGULAR_SPACING : COMPACT_SPACING;
  const columnWidth = calculateColumnWidth(tableSpacing);
  return { ...tableSpacing, columnWidth, isNarrow: columnWidth < LONG_WORD_WIDTHS.regular };
}

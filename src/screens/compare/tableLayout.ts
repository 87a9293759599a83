import { spacing } from '@/theme/layout';

const CARD_BORDER_WIDTH = 1;
/** Fits "Strengthening" at the usual text size. */
const MIN_REGULAR_COLUMN_WIDTH = 88;
/** Fits the same word at the narrow text size. */
const MIN_COLUMN_WIDTH = 75;

// `margin` is the distance from the card to the edge of the screen.
const REGULAR_SPACING = { margin: spacing.gutter, padding: spacing.md, columnGap: spacing.sm };
const NARROW_SPACING = { margin: 6, padding: 6, columnGap: spacing.xs };

/** Narrow columns take width from the gutter, the padding and the gaps. */
export function calculateTableLayout(windowWidth: number, columnCount: number) {
  function calculateColumnWidth({
    margin,
    padding,
    columnGap,
  }: Record<keyof typeof NARROW_SPACING, number>) {
    const contentWidth = windowWidth - 2 * (margin + CARD_BORDER_WIDTH + padding);
    return (contentWidth - columnGap * (columnCount - 1)) / columnCount;
  }

  const fitsRegularSpacing = calculateColumnWidth(REGULAR_SPACING) >= MIN_COLUMN_WIDTH;
  const tableSpacing = fitsRegularSpacing ? REGULAR_SPACING : NARROW_SPACING;
  const columnWidth = calculateColumnWidth(tableSpacing);
  return { ...tableSpacing, columnWidth, isNarrow: columnWidth < MIN_REGULAR_COLUMN_WIDTH };
}

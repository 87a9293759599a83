export interface SeriesAppearance {
  label: string;
  color: string;
  /** An area is continuous. A solid or dashed line fades over a long gap. */
  variant: 'solid' | 'dashed' | 'area';
  /** Shifts the series by a few points, so that equal values do not hide one another. */
  offsetY: number;
}

export interface ChartSeries<TEntry> extends SeriesAppearance {
  getValue: (entry: TEntry) => number;
  formatValue: (entry: TEntry) => string;
}

export interface ChartData<TEntry> {
  /** At least one entry, oldest first. */
  entries: readonly TEntry[];
  series: readonly ChartSeries<TEntry>[];
  valueDomain: readonly [min: number, max: number];
}

/** The selected entry in the chart's coordinates, with one value for each series. */
export interface ChartSelection {
  x: number;
  title: string;
  values: { label: string; color: string; text: string; y: number }[];
}

import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { formatTickDate } from '@/copy/progress';
import { toEpochDay } from '@/domain/calendarDate';
import { spacing } from '@/theme/layout';
import { maxFontScales, textVariants } from '@/theme/typography';

import type { ChartLayout } from './chartLayout';

const DATE_LABEL_WIDTH = 56;

export const AxisLabels = memo(function AxisLabels({ layout }: { layout: ChartLayout }) {
  const { scaleX, scaleY, tickValues, tickDates } = layout;
  return (
    <>
      {tickValues.map((value) => (
        <AxisLabel key={value} style={{ top: scaleY(value) - textVariants.caption.lineHeight / 2 }}>
          {value}
        </AxisLabel>
      ))}
      {tickDates.map((date) => (
        <AxisLabel
          key={date}
          align="center"
          style={[styles.date, { left: scaleX(toEpochDay(date)) - DATE_LABEL_WIDTH / 2 }]}
        >
          {formatTickDate(date, tickDates)}
        </AxisLabel>
      ))}
    </>
  );
});

function AxisLabel({ style, ...props }: TextProps) {
  return (
    <Text
      {...props}
      variant="caption"
      color="secondary"
      maxFontSizeMultiplier={maxFontScales.fixedLayout}
      style={[styles.label, style]}
    />
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
  date: { bottom: spacing.xs, width: DATE_LABEL_WIDTH },
});

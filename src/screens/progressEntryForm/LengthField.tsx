import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { InputBox } from '@/components/ui/InputBox';
import { joinLabels } from '@/components/ui/joinLabels';
import { Text } from '@/components/ui/Text';
import { formatLength } from '@/copy/length';
import { progressEntryCopy } from '@/copy/progressEntry';
import { progressEntryFormCopy as copy } from '@/copy/progressEntryForm';
import { parseLength } from '@/domain/progress/length';
import { useSettings } from '@/store/settings';
import { spacing } from '@/theme/layout';
import { maxFontScales, textVariants } from '@/theme/typography';

import type { EntryFormControl } from './entryFormSchema';

/** A fraction of an inch needs a space and a slash, which the decimal pad lacks. */
const KEYBOARD_TYPES = { cm: 'decimal-pad', in: 'numbers-and-punctuation' } as const;

interface LengthFieldProps {
  control: EntryFormControl;
  previousLengthCm: number | undefined;
}

export function LengthField({ control, previousLengthCm }: LengthFieldProps) {
  const { lengthUnit } = useSettings();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'hairLength' });
  const result = parseLength(value, lengthUnit);
  // Text that names its own unit replaces the suffix, and is repeated in the member's unit.
  const convertedLengthCm = result.isValid && result.hasUnit ? result.lengthCm : null;
  const hint =
    previousLengthCm === undefined
      ? copy.lengthHint
      : copy.describeLastLength(formatLength(previousLengthCm, lengthUnit));

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <Text variant="heading">{progressEntryCopy.length}</Text>
          <Text variant="caption" color="secondary">
            {hint}
          </Text>
        </View>
        <InputBox
          ref={ref}
          aria-label={progressEntryCopy.length}
          accessibilityHint={error?.message ?? joinLabels(lengthUnit, hint)}
          value={value}
          placeholder={copy.lengthPlaceholder}
          invalid={error !== undefined}
          keyboardType={KEYBOARD_TYPES[lengthUnit]}
          returnKeyType="done"
          autoCapitalize="none"
          autoCorrect={false}
          maxFontSizeMultiplier={maxFontScales.fixedLayout}
          onChangeText={onChange}
          onBlur={onBlur}
          trailing={
            convertedLengthCm === null && (
              <Text aria-hidden variant="small" color="secondary" style={styles.unit}>
                {lengthUnit}
              </Text>
            )
          }
          style={styles.inputBox}
          inputStyle={styles.input}
        />
      </View>
      {convertedLengthCm !== null && (
        <Text variant="captionStrong" color="link" align="right">
          {copy.describeParsedLength(formatLength(convertedLengthCm, lengthUnit))}
        </Text>
      )}
      <FieldError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1 },
  inputBox: { width: '43%' },
  input: {
    paddingHorizontal: 6,
    paddingVertical: 0,
    fontFamily: textVariants.headline.fontFamily,
    fontSize: textVariants.headline.fontSize,
    textAlign: 'right',
  },
  unit: { paddingTop: spacing.sm, paddingRight: spacing.sm },
});

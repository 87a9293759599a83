import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { useToast } from '@/components/ui/useToast';
import { commonCopy } from '@/copy/common';
import { labelFieldCopy as copy } from '@/copy/labels';
import { replaceIngredientName } from '@/domain/replaceIngredientName';
import { useDebouncedValue } from '@/store/useDebouncedValue';
import { spacing } from '@/theme/layout';

import { MAX_LABEL_LENGTH } from './fieldSchemas';
import { LabelPreviewSection } from './LabelPreviewSection';
import { PhotoFillButton } from './PhotoFillButton';

/** Longer than a pause between keys, because the server rate-limits the analysis. */
const PREVIEW_DELAY_MS = 800;

interface LabelTextFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** An imported photo of the ingredient panel. It adds the "Fill from photo" button. */
  photoId?: string;
}

/** A form's ingredient text, with a live preview of how the server reads it. */
export function LabelTextField<Values extends FieldValues, Output>({
  control,
  name,
  photoId,
}: LabelTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const showToast = useToast();
  const text: string = value;
  const debouncedText = useDebouncedValue(text, PREVIEW_DELAY_MS);
  // Text that was inserted by a tap is previewed without the delay.
  const [insertedText, setInsertedText] = useState<string>();
  const previewText = text === insertedText ? text : debouncedText;
  const isTooLong = text.trim().length > MAX_LABEL_LENGTH;

  function insertText(newText: string) {
    setInsertedText(newText);
    onChange(newText);
  }

  function applySuggestion(ingredientName: string, suggestion: string) {
    const newText = replaceIngredientName(text, ingredientName, suggestion);
    if (newText === null) showToast({ message: copy.describeManualFix(ingredientName) });
    else insertText(newText);
  }

  function fillFromPhoto(photoText: string) {
    insertText(photoText);
    if (text.trim() === '') return;
    const action = { label: commonCopy.undo, onPress: () => insertText(text) };
    showToast({ message: copy.replacedText, action });
  }

  return (
    <View style={styles.container}>
      {photoId !== undefined && (
        <PhotoFillButton key={photoId} photoId={photoId} onRead={fillFromPhoto} />
      )}
      <TextField
        ref={ref}
        label={copy.label}
        placeholder={copy.placeholder}
        hint={copy.hint}
        error={isTooLong ? commonCopy.describeMaxLength(MAX_LABEL_LENGTH) : error?.message}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        multiline
        inputStyle={styles.input}
        autoCorrect={false}
        spellCheck={false}
      />
      <LabelPreviewSection
        text={previewText}
        isOutdated={previewText !== text}
        onSelectSuggestion={applySuggestion}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  input: { minHeight: 164 },
});

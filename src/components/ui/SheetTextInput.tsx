import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { startTransition, useOptimistic, type ComponentProps, type FunctionComponent } from 'react';
import type { TextInput } from 'react-native';

type TextInputProps = ComponentProps<typeof TextInput>;

// The library forwards React Native's input instance, but declares gesture-handler's ref type.
const KeyboardAwareInput = BottomSheetTextInput as FunctionComponent<TextInputProps>;

/** The input for a Sheet, which moves above the keyboard only for the library's own input. */
export function SheetTextInput({ value, onChangeText, ...props }: TextInputProps) {
  // A `value` owned outside the sheet crosses its portal one render late. Without the optimistic
  // value, React restores the stale one in between, which drops characters and moves the caret.
  const [optimisticValue, setOptimisticValue] = useOptimistic(value);

  function handleChangeText(text: string) {
    startTransition(() => setOptimisticValue(text));
    onChangeText?.(text);
  }

  return <KeyboardAwareInput {...props} value={optimisticValue} onChangeText={handleChangeText} />;
}

import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { TextField } from '@/components/ui/TextField';
import { commonCopy } from '@/copy/common';
import { tagFieldCopy as copy } from '@/copy/editor';
import { spacing } from '@/theme/layout';

interface TagFieldValue {
  tags: string[];
  /** Typed but not yet added. */
  draft: string;
}

/** Returns a schema whose output is the tags, including a draft that was never added. */
export function createTagsSchema(limits: { maxItems: number; items: { maxLength: number } }) {
  const { maxLength } = limits.items;
  return z
    .object({ tags: z.array(z.string()), draft: z.string() })
    .transform(listTags)
    .refine((tags) => tags.length <= limits.maxItems, copy.describeMaxCount(limits.maxItems))
    .refine(
      (tags) => tags.every((tag) => tag.length <= maxLength),
      commonCopy.describeMaxLength(maxLength),
    );
}

function listTags({ tags, draft }: TagFieldValue): string[] {
  const newTag = draft.trim();
  const isListed = tags.some((tag) => tag.toLowerCase() === newTag.toLowerCase());
  return newTag === '' || isListed ? tags : [...tags, newTag];
}

interface TagFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, TagFieldValue>;
  label: string;
  placeholder: string;
  hint: string;
}

/** Edits a list of short texts. Validate it with `createTagsSchema`. */
export function TagField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: TagFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const { tags, draft }: TagFieldValue = value;
  const addDraft = () => onChange({ tags: listTags(value), draft: '' });

  return (
    <View style={styles.field}>
      <TextField
        {...props}
        ref={ref}
        error={error?.message}
        value={draft}
        onChangeText={(text) => onChange({ tags, draft: text })}
        autoCorrect={false}
        submitBehavior="submit"
        onSubmitEditing={addDraft}
        trailing={
          <Button
            compact
            label={copy.add}
            aria-label={copy.describeAdd(props.label)}
            disabled={draft.trim() === ''}
            onPress={addDraft}
          />
        }
      />
      {tags.length > 0 && (
        <ChipRow wrap>
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={copy.describeRemove(tag)}
              trailing="remove"
              onPress={() => onChange({ tags: tags.filter((other) => other !== tag), draft })}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});

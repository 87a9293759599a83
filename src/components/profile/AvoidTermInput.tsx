import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useController } from 'react-hook-form';

import { useAvoidTermPreview } from '@/components/profile/useAvoidTermPreview';
import type { ProfileFieldProps } from '@/components/profile/useProfileForm';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { TextField } from '@/components/ui/TextField';
import { avoidGroupLabels } from '@/copy/profile';
import { customAvoidCopy as copy } from '@/copy/profileSetup';
import {
  addAvoidTerms,
  findAvoidGroup,
  splitAvoidTerms,
  type AvoidList,
} from '@/domain/profile/avoidTerms';
import { useDebouncedValue } from '@/store/useDebouncedValue';

interface AvoidTermInputProps extends ProfileFieldProps {
  avoidList: AvoidList;
  onChange: (avoidList: AvoidList) => void;
}

/** The text field for custom terms, with its live preview and suggestions. */
export function AvoidTermInput({ control, avoidList, onChange }: AvoidTermInputProps) {
  const {
    field: { ref, value: draft, onChange: setDraft },
    fieldState: { error },
  } = useController({ control, name: 'avoidDraft' });
  const draftResult = addAvoidTerms(avoidList, draft);
  const draftTerms = draftResult.isValid ? splitAvoidTerms(draft) : [];
  const hint = useDraftHint(draftTerms);

  function addDraft() {
    if (!draftResult.isValid) return;
    setDraft('');
    onChange(draftResult.avoidList);
  }

  function renderSuggestion(term: string) {
    const result = addAvoidTerms(avoidList, term);
    const isAddable =
      result.isValid && result.avoidList.customAvoid.length > avoidList.customAvoid.length;
    if (!isAddable) return null;
    return (
      <Chip
        key={term}
        icon={PlusIcon}
        label={term}
        aria-label={copy.formatAdd(term)}
        onPress={() => onChange(result.avoidList)}
      />
    );
  }

  return (
    <>
      <TextField
        ref={ref}
        label={copy.label}
        placeholder={copy.placeholder}
        hint={hint}
        error={error?.message}
        value={draft}
        onChangeText={setDraft}
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={addDraft}
        trailing={
          <Button compact label={copy.add} disabled={draftTerms.length === 0} onPress={addDraft} />
        }
      />
      <ChipRow wrap>{copy.suggestions.map(renderSuggestion)}</ChipRow>
    </>
  );
}

function useDraftHint(terms: string[]): string {
  const singleTerm = terms.length === 1 ? terms[0] : undefined;
  const group = singleTerm && findAvoidGroup(singleTerm);
  const preview = useAvoidTermPreview(useDebouncedValue(group ? undefined : singleTerm));

  if (terms.length === 0) return copy.hint;
  if (terms.length > 1) return copy.formatTermCount(terms.length);
  return group ? copy.formatGroupMatch(avoidGroupLabels[group]) : preview.message;
}

import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';

import { ingredientFunctionValues, type IngredientFunction, type ScoringRules } from '@/api/schema';
import { ChipField } from '@/components/submissions/ChipField';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { ingredientFormCopy as copy } from '@/copy/dictionary';
import { functionLabels } from '@/copy/ingredients';
import { toggleItem } from '@/domain/toggleItem';
import { useScoringModel } from '@/store/scores';

interface FunctionsFieldProps {
  value: IngredientFunction[];
  error: string | undefined;
  onChange: (functions: IngredientFunction[]) => void;
}

export function FunctionsField({ value, error, onChange }: FunctionsFieldProps) {
  const rules = useScoringModel()?.rules;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  const renderChip = (name: IngredientFunction) => (
    <Chip
      key={name}
      role="checkbox"
      label={functionLabels[name]}
      selected={value.includes(name)}
      onPress={() => onChange(toggleItem(value, name))}
    />
  );

  return (
    <>
      <ChipField label={copy.functions} error={error}>
        {value.map(renderChip)}
        <Chip icon={PlusIcon} label={copy.chooseFunctions} onPress={() => setIsSheetOpen(true)} />
      </ChipField>
      <Sheet visible={isSheetOpen} title={copy.functions} onClose={closeSheet}>
        {groupFunctions(rules).map(({ label, functions }) => (
          <ChipField key={label} label={label}>
            {functions.map(renderChip)}
          </ChipField>
        ))}
        <Button label={copy.done} onPress={closeSheet} />
      </Sheet>
    </>
  );
}

/** Separates the functions that a scoring rule or an avoid group refers to. */
function groupFunctions(rules: ScoringRules | undefined) {
  if (!rules) return [{ label: copy.chooseFunctions, functions: ingredientFunctionValues }];
  const scoredFunctions = [...rules.rules, ...rules.avoidGroups].flatMap((rule) => rule.functions);
  const isScored = (name: IngredientFunction) => scoredFunctions.includes(name);
  return [
    { label: copy.scoredFunctions, functions: ingredientFunctionValues.filter(isScored) },
    {
      label: copy.otherFunctions,
      functions: ingredientFunctionValues.filter((name) => !isScored(name)),
    },
  ];
}

import type { ReactNode } from 'react';

import { CheckIndicator } from '@/components/ui/Checkbox';
import { DividedList } from '@/components/ui/Divider';
import type { IconComponent } from '@/components/ui/iconComponent';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';

interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconComponent;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children' | 'icon' | 'iconTone'> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Picks one option, and closes on the pick. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...props
}: OptionSheetProps<Value>) {
  function selectValue(selectedValue: Value) {
    props.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet {...props}>
      <DividedList>
        {options.map((option) => (
          <ListRow
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.hint}
            icon={option.icon}
            leading={option.leading}
            trailing={<CheckIndicator checked={option.value === value} />}
            haptic="selection"
            onPress={() => selectValue(option.value)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}

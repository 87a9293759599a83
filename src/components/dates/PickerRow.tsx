import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { IconComponent } from '@/components/ui/iconComponent';
import { joinLabels } from '@/components/ui/joinLabels';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/theme/layout';

interface PickerRowProps {
  label: string;
  valueText: string;
  icon: IconComponent;
  renderPicker: (closePicker: () => void) => ReactNode;
}

/** A row that shows a value and toggles its picker. */
export function PickerRow({ label, valueText, icon, renderPicker }: PickerRowProps) {
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <View style={isOpen && styles.open}>
      <ListRow
        aria-label={joinLabels(label, valueText)}
        aria-expanded={isOpen}
        icon={icon}
        title={label}
        trailing={<Badge label={valueText} />}
        onPress={togglePicker}
      />
      {isOpen && renderPicker(() => setIsOpen(false))}
    </View>
  );
}

const styles = StyleSheet.create({
  open: { paddingBottom: spacing.md },
});

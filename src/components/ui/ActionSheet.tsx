import type { Action } from '@/components/ui/action';
import { DividedList } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';

export interface SheetAction extends Action {
  hint?: string;
  destructive?: boolean;
}

interface ActionSheetProps extends Omit<SheetProps, 'children' | 'icon' | 'iconTone'> {
  actions: readonly SheetAction[];
}

/** A menu of commands. It closes before the command runs, so a command can open another sheet. */
export function ActionSheet({ actions, ...props }: ActionSheetProps) {
  function runAction(action: SheetAction) {
    props.onClose();
    action.onPress();
  }

  return (
    <Sheet {...props}>
      <DividedList>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.hint}
            icon={action.icon}
            destructive={action.destructive}
            trailing={null}
            onPress={() => runAction(action)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}

import { Row, RowGroup, useDialog, type IconSource } from '@chalkmark/ui';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Sheet } from '../dialogs/Sheet';

export type MenuAction = {
  label: string;
  caption?: string;
  icon?: IconSource;
  isDestructive?: boolean;
  isSelected?: boolean;
  onPress: () => void;
};

/** A `false` element is an action that does not apply, and is left out. */
export type ActionMenuProps = { title: string; actions: readonly (MenuAction | false)[] };

export function ActionMenu({ title, actions }: ActionMenuProps): ReactNode {
  const { closeDialog } = useDialog();

  function runAction(action: MenuAction): void {
    closeDialog();
    action.onPress();
  }

  return (
    <Sheet title={title}>
      <RowGroup>
        {actions.map(
          action =>
            action && (
              <Row
                key={action.label}
                title={action.label}
                caption={action.caption}
                icon={action.icon}
                tone={action.isDestructive ? 'error' : 'primary'}
                isSelected={action.isSelected}
                trailingIcon={action.isSelected ? Check : null}
                onPress={() => runAction(action)}
              />
            ),
        )}
      </RowGroup>
    </Sheet>
  );
}

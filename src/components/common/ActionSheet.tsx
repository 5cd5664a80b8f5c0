import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
    icon: IconName;
    label: string;
    description?: string;
    onPress: () => void;
    isDestructive?: boolean;
    disabled?: boolean;
}

interface ActionSheetProps {
    title: string;
    subtitle?: string;
    actions: SheetAction[];
    onDismiss: () => void;
}

/** A menu within reach of the thumb. Choosing an action calls `onDismiss` first. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
    return (
        <Sheet {...sheetProps}>
            {actions.map(({ label, onPress, ...rowProps }) => (
                <ListRow
                    key={label}
                    {...rowProps}
                    title={label}
                    onPress={() => {
                        sheetProps.onDismiss();
                        onPress();
                    }}
                />
            ))}
        </Sheet>
    );
}

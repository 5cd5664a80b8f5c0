import type { ReactElement } from 'react';

import { AttendanceSheet } from '../gameDay/AttendanceSheet';
import { ChangeMenu } from '../gameDay/ChangeMenu';
import { ChangesSheet } from '../gameDay/ChangesSheet';
import { DoubleSwitchSheet } from '../gameDay/DoubleSwitchSheet';
import { FormatSheet } from '../gameDay/FormatSheet';
import { PinchSheet } from '../gameDay/PinchSheet';
import { PositionChangesSheet } from '../gameDay/PositionChangesSheet';
import { SubstitutionLogSheet } from '../gameDay/SubstitutionLogSheet';
import { EditLineupDetailsSheet } from '../lineups/EditLineupDetailsSheet';
import { AddPlayersSheet } from './AddPlayersSheet';
import type { EditorContext, EditorSheet } from './editorContext';
import { EditorMenu } from './EditorMenu';
import { NewPlayerSheet } from './NewPlayerSheet';
import { PlayerPickerSheet } from './PlayerPickerSheet';
import { PositionSheet } from './PositionSheet';
import { SlotActionsSheet } from './SlotActionsSheet';

export function EditorSheets({ editor, sheet }: { editor: EditorContext; sheet: EditorSheet }): ReactElement {
    function closeSheet(): void {
        editor.setSheet(null);
    }

    switch (sheet.type) {
        case 'menu':
            return <EditorMenu editor={editor} />;
        case 'details':
            return <EditLineupDetailsSheet lineupId={editor.lineup.id} onDismiss={closeSheet} />;
        case 'addPlayers':
            return <AddPlayersSheet teamId={editor.lineup.teamId} onDismiss={closeSheet} />;
        case 'newPlayer':
            return <NewPlayerSheet editor={editor} onAdd={closeSheet} onDismiss={closeSheet} />;
        case 'slotActions':
            return <SlotActionsSheet editor={editor} order={sheet.order} />;
        case 'position':
            return <PositionSheet editor={editor} order={sheet.order} />;
        case 'format':
            return <FormatSheet editor={editor} />;
        case 'attendance':
            return <AttendanceSheet editor={editor} />;
        case 'changeMenu':
            return <ChangeMenu editor={editor} />;
        case 'pinch':
            return <PinchSheet editor={editor} kind={sheet.kind} />;
        case 'doubleSwitch':
            return <DoubleSwitchSheet editor={editor} />;
        case 'changes':
            return <ChangesSheet editor={editor} doubleSwitch={sheet.doubleSwitch} />;
        case 'log':
            return <SubstitutionLogSheet editor={editor} />;
        case 'positionChanges':
            return <PositionChangesSheet editor={editor} />;
        case 'picker':
            return <PlayerPickerSheet editor={editor} target={sheet.target} />;
    }
}

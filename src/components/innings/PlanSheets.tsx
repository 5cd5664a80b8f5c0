import type { ReactElement } from 'react';

import type { ApplyEdit } from '../../hooks/useLineupEdit';
import { CellSheet } from './CellSheet';
import { GameSheet } from './GameSheet';
import { InningSheet } from './InningSheet';
import type { PlanSheet, PlanView } from './planView';
import { PlayerSheet } from './PlayerSheet';
import { ProblemsSheet } from './ProblemsSheet';

interface PlanSheetsProps {
    view: PlanView;
    sheet: PlanSheet;
    applyEdit: ApplyEdit;
    onDismiss: () => void;
}

export function PlanSheets({ view, sheet, applyEdit, onDismiss }: PlanSheetsProps): ReactElement | undefined {
    const props = { view, onDismiss };
    const row = 'playerId' in sheet ? view.rows.find(({ playerId }) => playerId === sheet.playerId) : undefined;
    switch (sheet.type) {
        case 'cell':
            return row && <CellSheet {...props} row={row} inning={sheet.inning} applyEdit={applyEdit} />;
        case 'player':
            return row && <PlayerSheet {...props} row={row} applyEdit={applyEdit} />;
        case 'inning':
            return <InningSheet {...props} initialInning={sheet.inning} />;
        case 'game':
            return <GameSheet {...props} applyEdit={applyEdit} />;
        case 'problems':
            return <ProblemsSheet {...props} />;
    }
}

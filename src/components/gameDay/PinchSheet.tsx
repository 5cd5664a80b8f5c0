import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SubstitutionKind } from '../../domain/lineup';
import { Sheet } from '../common';
import type { EditorContext } from '../editor/editorContext';
import { SlotOptions } from './SlotOptions';

/** Asks which batter a pinch hitter or runner replaces, and then opens the player picker. */
export function PinchSheet({ editor, kind }: { editor: EditorContext; kind: SubstitutionKind }): ReactElement {
    const { t } = useTranslation();
    const { lineup, setSheet } = editor;
    return (
        <Sheet title={t(`gameDay.changes.${kind}`)} subtitle={t('gameDay.changes.whoLeaves')} onDismiss={() => setSheet(null)}>
            <SlotOptions
                editor={editor}
                slots={lineup.slots}
                onPick={(_, { order }) => setSheet({ type: 'picker', target: { type: 'substitute', order, kind } })}
            />
        </Sheet>
    );
}

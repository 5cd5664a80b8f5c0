import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { makeChanges, previewChanges, type LineupChange } from '../../domain/lineup';
import type { LineupSlot } from '../../domain/records';
import { useDiscardConfirmation } from '../../hooks/useDiscardGuard';
import { selectTeam, useAppSelector } from '../../state';
import { Button, Sheet } from '../common';
import type { EditorContext } from '../editor/editorContext';
import { EntryPicker, MovePicker } from './ChangePickers';
import { ChangeRow } from './ChangeRow';

interface ChangesSheetProps {
    editor: EditorContext;
    /** The changes that the sheet opens with. */
    doubleSwitch?: LineupChange[];
}

/** Collects substitutions and position changes on a preview of the order, and saves them as one history entry. */
export function ChangesSheet({ editor, doubleSwitch }: ChangesSheetProps): ReactElement | null {
    const { t } = useTranslation();
    const { lineup, roster, applyEdit, setSheet } = editor;
    const team = useAppSelector((state) => selectTeam(state, lineup.teamId));
    const confirmDiscard = useDiscardConfirmation();
    // One item for each step that Undo takes back.
    const [steps, setSteps] = useState(doubleSwitch ? [doubleSwitch] : []);
    const [picker, setPicker] = useState<{ type: LineupChange['type']; slot: LineupSlot } | null>(null);
    if (!team) {
        return null;
    }
    const changes = steps.flat();
    const preview = previewChanges(lineup, changes, { team, roster, now: lineup.updatedAt });

    function addChange(change: LineupChange): void {
        setSteps([...steps, [change]]);
        setPicker(null);
    }

    async function saveChanges(): Promise<void> {
        if (await applyEdit(makeChanges(changes))) {
            setSheet(null);
        }
    }

    async function requestDismissal(): Promise<void> {
        if (steps.length === 0 || (await confirmDiscard())) {
            setSheet(null);
        }
    }

    if (picker) {
        const Picker = picker.type === 'enter' ? EntryPicker : MovePicker;
        return <Picker preview={preview} roster={roster} slot={picker.slot} onPick={addChange} onDismiss={() => setPicker(null)} />;
    }
    return (
        <Sheet
            title={t(doubleSwitch ? 'gameDay.changes.doubleSwitch' : 'gameDay.changes.several')}
            subtitle={t(preview.endsDh ? 'gameDay.changes.endsDh' : 'gameDay.changes.reviewHint')}
            onDismiss={requestDismissal}
            footer={
                <>
                    <Button
                        variant="outlined"
                        label={t('gameDay.changes.undoStep')}
                        disabled={steps.length === 0}
                        onPress={() => setSteps(steps.slice(0, -1))}
                        style={styles.button}
                    />
                    <Button
                        label={t('gameDay.changes.confirm')}
                        disabled={!preview.hasChanges}
                        onPress={saveChanges}
                        style={styles.button}
                    />
                </>
            }
        >
            {preview.slots.map((slot) => (
                <ChangeRow
                    key={slot.order}
                    editor={editor}
                    slot={slot}
                    isLeaving={slot.order === preview.leavingOrder}
                    onPressPlayer={() => setPicker({ type: 'enter', slot })}
                    onPressPosition={() => setPicker({ type: 'move', slot })}
                />
            ))}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    button: { flex: 1 },
});

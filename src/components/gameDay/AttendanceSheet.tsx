import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAllPlayers, removeGuest, setAttendance, type LineupPlayer } from '../../domain/lineup';
import { useSnackbar } from '../../hooks/useSnackbar';
import { createPlayer, useAppDispatch } from '../../state';
import { SPACING } from '../../styles/metrics';
import { ActionSheet, Banner, Button, IconButton, JerseyBadge, SectionHeader, Sheet, ToggleRow } from '../common';
import type { EditorContext } from '../editor/editorContext';
import { NewPlayerSheet } from '../editor/NewPlayerSheet';

function GuestMenu({
    editor,
    guest,
    onDismiss,
}: {
    editor: EditorContext;
    guest: LineupPlayer;
    onDismiss: () => void;
}): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showSnackbar = useSnackbar();
    const { id, name, jerseyNumber } = guest;

    function saveGuest(): void {
        dispatch(createPlayer({ id, name, jerseyNumber, teamId: editor.lineup.teamId }));
        showSnackbar(t('gameDay.attendance.guestSaved', { name }));
    }

    return (
        <ActionSheet
            title={name}
            subtitle={t('editor.guest')}
            onDismiss={onDismiss}
            actions={[
                { icon: 'account-check-outline', label: t('gameDay.attendance.saveGuest'), onPress: saveGuest },
                {
                    icon: 'account-remove-outline',
                    label: t('gameDay.attendance.removeGuest'),
                    isDestructive: true,
                    onPress: () => editor.applyEdit(removeGuest(id)),
                },
            ]}
        />
    );
}

export function AttendanceSheet({ editor }: { editor: EditorContext }): ReactElement {
    const { t } = useTranslation();
    const { lineup, roster, applyEdit, setSheet } = editor;
    const [isAddingGuest, setIsAddingGuest] = useState(false);
    const [selectedGuest, setSelectedGuest] = useState<LineupPlayer | null>(null);
    const players = getAllPlayers(lineup, roster);
    const guests = players.filter(({ isGuest }) => isGuest);
    const absentCount = players.filter(({ id }) => lineup.absentPlayerIds.includes(id)).length;

    function renderPlayer({ id, name, jerseyNumber }: LineupPlayer): ReactElement {
        const isAbsent = lineup.absentPlayerIds.includes(id);
        return (
            <ToggleRow
                key={id}
                role="checkbox"
                aria-label={name}
                title={name}
                description={isAbsent && t('gameDay.attendance.absent')}
                leading={<JerseyBadge jerseyNumber={jerseyNumber} />}
                isOn={!isAbsent}
                onChange={(isPresent) => applyEdit(setAttendance({ playerId: id, isPresent }))}
            />
        );
    }

    if (isAddingGuest) {
        return (
            <NewPlayerSheet
                editor={editor}
                isGuestByDefault
                onAdd={() => setIsAddingGuest(false)}
                onDismiss={() => setIsAddingGuest(false)}
            />
        );
    }
    if (selectedGuest) {
        return <GuestMenu editor={editor} guest={selectedGuest} onDismiss={() => setSelectedGuest(null)} />;
    }
    return (
        <Sheet
            title={t('gameDay.attendance.title')}
            subtitle={t('gameDay.attendance.summary', { presentCount: players.length - absentCount, absentCount })}
            onDismiss={() => setSheet(null)}
            footer={
                <>
                    <Button
                        variant="outlined"
                        label={t('gameDay.attendance.addGuest')}
                        onPress={() => setIsAddingGuest(true)}
                        style={styles.button}
                    />
                    <Button label={t('common.done')} onPress={() => setSheet(null)} style={styles.button} />
                </>
            }
        >
            {players.length === 0 && (
                <Banner
                    tone="neutral"
                    message={t('editor.banner.noPlayers')}
                    action={{ label: t('editor.addPlayers'), onPress: () => setSheet({ type: 'addPlayers' }) }}
                />
            )}
            {lineup.game && lineup.battingFormat === 'everyone' && (
                <Banner tone="neutral" message={t('gameDay.attendance.lateHint')} style={styles.hint} />
            )}
            {guests.length > 0 && <SectionHeader title={t('gameDay.attendance.guests')} />}
            {guests.map((guest) => (
                <View key={guest.id} style={styles.guestRow}>
                    <View style={styles.fill}>{renderPlayer(guest)}</View>
                    <IconButton
                        icon="dots-vertical"
                        label={t('gameDay.attendance.guestActions', { name: guest.name })}
                        onPress={() => setSelectedGuest(guest)}
                    />
                </View>
            ))}
            {guests.length > 0 && players.length > guests.length && <SectionHeader title={t('gameDay.attendance.roster')} />}
            {players.filter(({ isGuest }) => !isGuest).map(renderPlayer)}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    // Each width starts from its label's, so that the longer label stays on one line at a large font size.
    button: { flexGrow: 1, flexShrink: 1 },
    hint: { marginBottom: SPACING.sm },
    // The margin aligns the menu icon with the checkboxes below it.
    guestRow: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
});

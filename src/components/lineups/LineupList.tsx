import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Lineup } from '../../domain/records';
import { FAB_CLEARANCE, SPACING } from '../../styles/metrics';
import { EditLineupDetailsSheet } from './EditLineupDetailsSheet';
import { LineupCard } from './LineupCard';
import { LineupMenu } from './LineupMenu';
import { useCurrentTime } from './useCurrentTime';

export function LineupList({ lineups }: { lineups: Lineup[] }): ReactElement {
    const now = useCurrentTime();
    const [menuLineup, setMenuLineup] = useState<Lineup | null>(null);
    const [editedLineupId, setEditedLineupId] = useState<string | null>(null);

    // A lineup that was created, duplicated or edited moves to index 0, which can be off screen.
    const listRef = useRef<FlashListRef<Lineup>>(null);
    const firstLineupId = lineups.at(0)?.id;
    useEffect(() => {
        listRef.current?.scrollToTop({ animated: false });
    }, [firstLineupId]);

    return (
        <>
            <FlashList
                ref={listRef}
                data={lineups}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <LineupCard lineup={item} now={now} onOpenMenu={setMenuLineup} />}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.content}
            />
            {menuLineup && (
                <LineupMenu
                    lineup={menuLineup}
                    onEditDetails={() => setEditedLineupId(menuLineup.id)}
                    onDismiss={() => setMenuLineup(null)}
                />
            )}
            {editedLineupId && <EditLineupDetailsSheet lineupId={editedLineupId} onDismiss={() => setEditedLineupId(null)} />}
        </>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: FAB_CLEARANCE },
});

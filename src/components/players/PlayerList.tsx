import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Player } from '../../domain/records';
import { FAB_CLEARANCE, SPACING } from '../../styles/metrics';
import { SectionHeader } from '../common';
import { PlayerRow } from './PlayerRow';

interface PlayerListProps {
    players: Player[];
    teamName?: string;
    /** The list scrolls to its first row when this value changes. */
    filterKey: string;
}

export function PlayerList({ players, teamName, filterKey }: PlayerListProps): ReactElement {
    const { t } = useTranslation();
    const listRef = useRef<FlashListRef<Player>>(null);
    useEffect(() => {
        listRef.current?.scrollToTop({ animated: false });
    }, [filterKey]);

    const playerCount = t('common.playerCount', { count: players.length });
    return (
        <FlashList
            ref={listRef}
            data={players}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
                <PlayerRow player={item} isFirst={index === 0} isLast={index === players.length - 1} />
            )}
            ListHeaderComponent={<SectionHeader title={teamName ? `${teamName} · ${playerCount}` : playerCount} />}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: SPACING.lg, paddingBottom: FAB_CLEARANCE },
});

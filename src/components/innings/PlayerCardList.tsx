import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Player } from '../../domain/records';
import { SPACING } from '../../styles/metrics';
import { CardRow } from '../common';

interface PlayerCardListProps {
    players: readonly Player[];
    header?: ReactElement;
    renderPlayer: (player: Player) => ReactElement;
}

/** A page that scrolls `header` and then one card with a row per player. */
export function PlayerCardList({ players, header, renderPlayer }: PlayerCardListProps): ReactElement {
    const insets = useSafeAreaInsets();
    return (
        <FlashList
            data={players}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={header}
            renderItem={({ item, index }) => (
                <CardRow isFirst={index === 0} isLast={index === players.length - 1}>
                    {renderPlayer(item)}
                </CardRow>
            )}
            contentContainerStyle={{
                paddingHorizontal: SPACING.lg,
                paddingTop: SPACING.sm,
                paddingBottom: insets.bottom + SPACING.lg,
            }}
        />
    );
}

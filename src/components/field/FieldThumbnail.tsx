import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPlayerIdAtSpot, getSpots } from '../../domain/lineup';
import type { Lineup } from '../../domain/records';
import { BRAND_COLORS } from '../../styles/colors';
import { RADIUS } from '../../styles/metrics';
import { FieldBackground } from './FieldBackground';
import { getSpotCenter } from './fieldLayout';

const THUMBNAIL_SIZE = { width: 68, height: 72 };
const DOT_RADIUS = 4.5;

/** A small field with a filled dot for each player and a hollow dot for each open spot. */
export function FieldThumbnail({ lineup }: { lineup: Lineup }): ReactElement {
    return (
        <View aria-hidden style={THUMBNAIL_SIZE}>
            <FieldBackground borderRadius={RADIUS.control} />
            {getSpots(lineup).map((position) => {
                const { x, y } = getSpotCenter(position, lineup.outfielderCount, THUMBNAIL_SIZE);
                const isFilled = getPlayerIdAtSpot(lineup, position) !== null;
                return (
                    <View
                        key={position}
                        style={[styles.dot, isFilled && styles.filledDot, { left: x - DOT_RADIUS, top: y - DOT_RADIUS }]}
                    />
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    dot: {
        position: 'absolute',
        width: 2 * DOT_RADIUS,
        height: 2 * DOT_RADIUS,
        borderRadius: DOT_RADIUS,
        borderWidth: 1,
        borderColor: BRAND_COLORS.white,
    },
    filledDot: { backgroundColor: BRAND_COLORS.navy },
});

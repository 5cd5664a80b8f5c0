import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BRAND_COLORS } from '../../styles/colors';
import { Icon, Numeral } from '../common';

interface PlayerDiscProps {
    jerseyNumber: string;
    diameter: number;
    /** The batting order in the corner badge. There is no badge for 0, the order of a pitcher who does not bat. */
    order?: number;
    isSelected?: boolean;
    /** For a player who has left the game. */
    isMuted?: boolean;
    borderColor?: string;
}

/** The navy disc that stands for a player on the field and on the bench. */
export function PlayerDisc({
    jerseyNumber,
    diameter,
    order,
    isSelected,
    isMuted,
    borderColor = BRAND_COLORS.white,
}: PlayerDiscProps): ReactElement {
    const color = isSelected ? BRAND_COLORS.navy : BRAND_COLORS.white;
    const restingColor = isMuted ? BRAND_COLORS.slate : BRAND_COLORS.navy;
    const backgroundColor = isSelected ? BRAND_COLORS.amber : restingColor;
    return (
        <View
            style={[styles.disc, { width: diameter, height: diameter, borderRadius: diameter / 2, backgroundColor, borderColor }]}
        >
            {jerseyNumber ? (
                <Numeral size={diameter * 0.5} color={color} allowFontScaling={false}>
                    {jerseyNumber}
                </Numeral>
            ) : (
                <Icon name="account" size={diameter * 0.55} color={color} />
            )}
            {order ? (
                <View style={styles.orderBadge}>
                    <Numeral size={13} color={BRAND_COLORS.navy} allowFontScaling={false}>
                        {order}
                    </Numeral>
                </View>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
    orderBadge: {
        position: 'absolute',
        top: -5,
        right: -10,
        width: 19,
        height: 19,
        borderRadius: 10,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: BRAND_COLORS.amber,
    },
});

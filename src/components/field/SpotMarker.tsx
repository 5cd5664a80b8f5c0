import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';

import { BRAND_COLORS, LIGHT_COLORS } from '../../styles/colors';
import type { Point } from '../../styles/fieldDrawing';
import { RADIUS } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Icon, Numeral } from '../common';
import type { MarkerMetrics } from './fieldLayout';
import { isOffRoster, type FieldSpot } from './fieldSpots';
import { fitFontSize } from './fitFontSize';
import { PlayerDisc } from './PlayerDisc';

const LABEL_OVERLAP = 4;
// The width of the position tab and of the name's padding.
const NAME_INSET = 30;

/** Returns the frame that puts a marker's disc on `center`, with its label below. */
export function getMarkerFrame({ x, y }: Point, { diameter, labelWidth, labelHeight }: MarkerMetrics): ViewStyle {
    return {
        position: 'absolute',
        left: x - labelWidth / 2,
        top: y - diameter / 2,
        width: labelWidth,
        height: diameter + labelHeight - LABEL_OVERLAP,
    };
}

interface SpotMarkerProps {
    spot: FieldSpot;
    metrics: MarkerMetrics;
    isSelected?: boolean;
}

export function SpotMarker({ spot, metrics, isSelected }: SpotMarkerProps): ReactElement {
    const { typefaces } = useAppTheme();
    const { position, player, shortName, order, isVacant } = spot;
    const { diameter, labelWidth, labelHeight, fontSize } = metrics;

    if (!player) {
        return (
            <View
                style={[
                    styles.openSpot,
                    isVacant && styles.vacantSpot,
                    { width: diameter, height: diameter, borderRadius: diameter / 2 },
                ]}
            >
                <Numeral
                    size={fontSize + 2}
                    color={BRAND_COLORS.white}
                    allowFontScaling={false}
                    style={isVacant && styles.vacantLabel}
                >
                    {position}
                </Numeral>
            </View>
        );
    }
    return (
        <View style={styles.marker}>
            <PlayerDisc jerseyNumber={player.jerseyNumber} diameter={diameter} order={order} isSelected={isSelected} />
            <View style={[styles.label, { height: labelHeight }]}>
                <View style={styles.position}>
                    <Numeral size={fontSize} color={LIGHT_COLORS.primary} allowFontScaling={false}>
                        {position}
                    </Numeral>
                </View>
                {isOffRoster(player) && <Icon name="account-off" size={fontSize} color={LIGHT_COLORS.error} />}
                <Text
                    numberOfLines={1}
                    allowFontScaling={false}
                    style={[
                        styles.name,
                        typefaces.semibold,
                        { fontSize: fitFontSize(shortName, labelWidth - NAME_INSET, fontSize) },
                    ]}
                >
                    {shortName}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    marker: { alignItems: 'center' },
    openSpot: {
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderStyle: 'dashed',
        borderColor: BRAND_COLORS.white,
        backgroundColor: BRAND_COLORS.shade,
    },
    vacantSpot: { borderColor: 'transparent' },
    vacantLabel: { textDecorationLine: 'line-through' },
    label: {
        alignSelf: 'stretch',
        flexDirection: 'row',
        alignItems: 'center',
        marginTop: -LABEL_OVERLAP,
        borderRadius: RADIUS.badge,
        overflow: 'hidden',
        backgroundColor: BRAND_COLORS.white,
    },
    position: {
        alignSelf: 'stretch',
        minWidth: 22,
        justifyContent: 'center',
        paddingHorizontal: 4,
        backgroundColor: LIGHT_COLORS.primaryContainer,
    },
    name: { flex: 1, paddingHorizontal: 3, textAlign: 'center', includeFontPadding: false, color: LIGHT_COLORS.onSurface },
});

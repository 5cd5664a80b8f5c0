import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROSTER_POSITIONS, type RosterPosition } from '../../domain/positions';
import { BRAND_COLORS } from '../../styles/colors';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Icon, Numeral, Touchable } from '../common';
import { FormSection, toggleItem } from '../forms';

const TILE_COLUMN_COUNT = 5;
const TILE_ROWS = [ROSTER_POSITIONS.slice(0, TILE_COLUMN_COUNT), ROSTER_POSITIONS.slice(TILE_COLUMN_COUNT)];

interface PositionTileProps {
    position: RosterPosition;
    state: 'primary' | 'secondary' | 'unselected';
    onPress: () => void;
}

function PositionTile({ position, state, onPress }: PositionTileProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { color, ...tileColors } = {
        primary: { color: BRAND_COLORS.navy, backgroundColor: BRAND_COLORS.amber, borderColor: BRAND_COLORS.amber },
        secondary: { color: colors.onPrimary, backgroundColor: colors.primary, borderColor: colors.primary },
        unselected: { color: colors.onSurface, backgroundColor: colors.surface, borderColor: colors.outlineVariant },
    }[state];
    const name = t(`positions.${position}`);
    return (
        <Touchable
            role="checkbox"
            aria-checked={state !== 'unselected'}
            aria-label={state === 'primary' ? t('players.form.primaryPosition', { position: name }) : name}
            onPress={onPress}
            style={[styles.tile, tileColors]}
        >
            {state !== 'unselected' && <Icon name={state === 'primary' ? 'star' : 'check'} size={15} color={color} />}
            <Numeral size={19} color={color}>
                {position}
            </Numeral>
        </Touchable>
    );
}

interface PositionsFieldProps {
    /** In selection order; the first is the primary position. */
    positions: RosterPosition[];
    onChange: (positions: RosterPosition[]) => void;
}

export function PositionsField({ positions, onChange }: PositionsFieldProps): ReactElement {
    const { t } = useTranslation();
    const hint =
        positions.length > 0
            ? t('players.form.primaryPosition', { position: t(`positions.${positions[0]}`) })
            : t('players.form.positionsHint');

    function getTileState(position: RosterPosition): PositionTileProps['state'] {
        if (position === positions[0]) {
            return 'primary';
        }
        return positions.includes(position) ? 'secondary' : 'unselected';
    }

    return (
        <FormSection title={t('players.form.positions')} hint={hint}>
            <View style={styles.grid}>
                {TILE_ROWS.map((row) => (
                    <View key={row[0]} style={styles.row}>
                        {row.map((position) => (
                            <PositionTile
                                key={position}
                                position={position}
                                state={getTileState(position)}
                                onPress={() => onChange(toggleItem(positions, position))}
                            />
                        ))}
                    </View>
                ))}
            </View>
        </FormSection>
    );
}

const styles = StyleSheet.create({
    grid: { gap: SPACING.sm },
    row: { flexDirection: 'row', gap: SPACING.sm },
    tile: {
        flex: 1,
        height: 46,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        borderRadius: RADIUS.control,
        borderWidth: 1,
    },
});

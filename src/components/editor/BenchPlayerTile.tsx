import type { TFunction } from 'i18next';
import { memo, type ReactElement, type ReactNode } from 'react';
import isEqual from 'react-fast-compare';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NativeGesture } from 'react-native-gesture-handler';
import { Text } from 'react-native-paper';

import type { BenchPlayer, PlayerMove } from '../../domain/lineup';
import { COMPACT_FONT_SCALE } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Icon, Touchable } from '../common';
import { describePlayer } from '../field/fieldSpots';
import { fitFontSize } from '../field/fitFontSize';
import { PlayerDisc } from '../field/PlayerDisc';
import { Draggable } from './drag/Draggable';
import type { DragController } from './drag/useDragController';
import { createDragSource } from './useSelection';

/** The height is that with text at `COMPACT_FONT_SCALE`. */
export const TILE_SIZE = { width: 74, height: 88 };
const DISC_DIAMETER = 46;
const NAME_WIDTH = 70;
const MAX_NAME_FONT_SIZE = 14;

function Tile({ name, caption, children }: { name: string; caption: string; children: ReactNode }): ReactElement {
    const { colors } = useAppTheme();
    const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
    return (
        <View style={styles.tile}>
            {children}
            <Text {...textProps} variant="labelMedium" style={{ fontSize: fitFontSize(name, NAME_WIDTH, MAX_NAME_FONT_SIZE) }}>
                {name}
            </Text>
            {/* A no-break space keeps the line's height, so the bench is as tall with or without captions. */}
            <Text {...textProps} variant="labelSmall" style={{ color: colors.onSurfaceVariant }}>
                {caption || '\u00a0'}
            </Text>
        </View>
    );
}

interface BenchPlayerTileProps {
    player: BenchPlayer;
    shortName: string;
    /** False for a player who sits with "Everyone bats", whose positions are the more useful caption. */
    isExtraHitter: boolean;
    isSelected: boolean;
    canDrag: boolean;
    controller: DragController;
    scrollGesture: NativeGesture;
    onPress: (player: BenchPlayer) => void;
    onDrop: (move: PlayerMove) => void;
}

function describeBenchPlayer(t: TFunction, player: BenchPlayer): string {
    return [
        describePlayer(t, player),
        ...(player.isOut ? [t('editor.out')] : player.positions),
        ...(player.order ? [t('editor.battingOrder', { order: player.order })] : []),
    ].join(t('common.listSeparator'));
}

/** Compares its props by value, because each edit derives new `player` objects. */
export const BenchPlayerTile = memo(function BenchPlayerTile(props: BenchPlayerTileProps): ReactElement {
    const { player, shortName, isExtraHitter, onPress, ...dragProps } = props;
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const captions = [player.isOut && t('editor.out'), isExtraHitter && 'EH', player.isGuest && t('editor.guest')];
    return (
        <Draggable
            {...dragProps}
            aria-label={describeBenchPlayer(t, player)}
            accessibilityHint={t('editor.bench.hint')}
            source={createDragSource(player)}
            onPress={() => onPress(player)}
        >
            <Tile name={shortName} caption={captions.find((caption) => caption !== false) ?? player.positions.join(' · ')}>
                <PlayerDisc
                    isMuted={player.isOut}
                    jerseyNumber={player.jerseyNumber}
                    diameter={DISC_DIAMETER}
                    order={player.order}
                    isSelected={props.isSelected}
                    borderColor={colors.outline}
                />
            </Tile>
        </Draggable>
    );
}, isEqual);

export function AddBenchPlayerButton({ onPress }: { onPress: () => void }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <Touchable aria-label={t('editor.bench.addLabel')} onPress={onPress}>
            <Tile name={t('editor.bench.add')} caption="">
                <View style={[styles.addDisc, { borderColor: colors.outline }]}>
                    <Icon name="plus" color={colors.primary} />
                </View>
            </Tile>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: { width: TILE_SIZE.width, alignItems: 'center', paddingHorizontal: 2 },
    addDisc: {
        width: DISC_DIAMETER,
        height: DISC_DIAMETER,
        borderRadius: DISC_DIAMETER / 2,
        borderWidth: 2,
        borderStyle: 'dashed',
        alignItems: 'center',
        justifyContent: 'center',
    },
});

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { BenchPlayer } from '../../domain/lineup';
import { COMPACT_FONT_SCALE } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Icon, Touchable } from '../common';
import { fitFontSize } from '../field/fitFontSize';
import { PlayerDisc } from '../field/PlayerDisc';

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
}

export function BenchPlayerTile({ player, shortName, isExtraHitter, isSelected }: BenchPlayerTileProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const captions = [player.isOut && t('editor.out'), isExtraHitter && 'EH', player.isGuest && t('editor.guest')];
    return (
        <Tile name={shortName} caption={captions.find((caption) => caption !== false) ?? player.positions.join(' · ')}>
            <PlayerDisc
                isMuted={player.isOut}
                jerseyNumber={player.jerseyNumber}
                diameter={DISC_DIAMETER}
                order={player.order}
                isSelected={isSelected}
                borderColor={colors.outline}
            />
        </Tile>
    );
}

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
    tile: { width: 74, alignItems: 'center', paddingHorizontal: 2 },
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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { getCurrentInning, getPositionChanges, isSpotPosition, resolvePlayer } from '../../domain/lineup';
import type { Position } from '../../domain/positions';
import { COMPACT_FONT_SCALE, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Button, Icon, JerseyBadge, ListRow, PositionBadge, Sheet } from '../common';
import type { EditorContext } from '../editor/editorContext';

/** Lists who moves at the start of the current inning. */
export function PositionChangesSheet({ editor: { lineup, roster, setSheet } }: { editor: EditorContext }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();

    function formatPosition(position: Position | null): string {
        return isSpotPosition(position) ? t(`positions.${position}`) : t('gameDay.game.bench');
    }

    function renderPosition(position: Position | null, isSecondary: boolean): ReactElement {
        return (
            <View style={styles.position}>
                {isSpotPosition(position) ? (
                    <PositionBadge position={position} isSecondary={isSecondary} />
                ) : (
                    <Text
                        variant="labelMedium"
                        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                        style={{ color: colors.onSurfaceVariant }}
                    >
                        {t('gameDay.game.bench')}
                    </Text>
                )}
            </View>
        );
    }

    return (
        <Sheet
            title={t('gameDay.game.inning', { inning: getCurrentInning(lineup) })}
            subtitle={t('gameDay.game.whoMoves')}
            onDismiss={() => setSheet(null)}
            footer={<Button label={t('common.done')} onPress={() => setSheet(null)} style={styles.button} />}
        >
            {getPositionChanges(lineup).map(({ playerId, from, to }) => {
                const { name, jerseyNumber } = resolvePlayer(lineup, roster, playerId);
                return (
                    <ListRow
                        key={playerId}
                        accessible
                        role="group"
                        aria-label={t('gameDay.game.move', { name, from: formatPosition(from), to: formatPosition(to) })}
                        title={name}
                        leading={<JerseyBadge jerseyNumber={jerseyNumber} />}
                        trailing={
                            <View style={styles.move}>
                                {renderPosition(from, true)}
                                <Icon name="arrow-right" size={18} color={colors.onSurfaceVariant} />
                                {renderPosition(to, false)}
                            </View>
                        }
                    />
                );
            })}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    button: { flex: 1 },
    move: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    position: { minWidth: 48, alignItems: 'center' },
});

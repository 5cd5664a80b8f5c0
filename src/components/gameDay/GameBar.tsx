import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBatterIds } from '../../domain/lineup';
import { BRAND_COLORS } from '../../styles/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Banner, CompactText, IconButton, Touchable } from '../common';
import type { EditorContext } from '../editor/editorContext';
import { useGameControls } from './useGameControls';

/** Fills the banner's row while the lineup has no issues: "Start game", then the inning, then the result. */
export function GameBar({ editor }: { editor: EditorContext }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { start, nextInning, end } = useGameControls(editor);
    const { lineup, setSheet } = editor;
    const { game } = lineup;
    const isStandardFormat = lineup.battingFormat === 'standard';

    if (!game) {
        const message = t('editor.banner.ready', { batterCount: getBatterIds(lineup).length });
        return <Banner hasFixedHeight tone="success" message={message} action={start} style={styles.fill} />;
    }
    if (game.isFinished) {
        const message = t('gameDay.game.final', { count: game.inning });
        const openLog = { label: t('gameDay.log.short'), onPress: () => setSheet({ type: 'log' }) };
        return (
            <Banner
                hasFixedHeight
                tone="neutral"
                icon="flag-checkered"
                message={message}
                action={isStandardFormat ? openLog : undefined}
                style={styles.fill}
            />
        );
    }
    return (
        <View style={[styles.bar, { backgroundColor: colors.primaryContainer }]}>
            <CompactText
                variant="titleLarge"
                maxFontSizeMultiplier={1}
                style={[styles.inning, { color: colors.onPrimaryContainer }]}
            >
                {t('gameDay.game.inning', { inning: game.inning })}
            </CompactText>
            <IconButton
                icon={isStandardFormat ? 'swap-horizontal' : 'account-check-outline'}
                label={t(isStandardFormat ? 'gameDay.changes.menu' : 'gameDay.attendance.title')}
                color={colors.onPrimaryContainer}
                onPress={() => setSheet({ type: isStandardFormat ? 'changeMenu' : 'attendance' })}
            />
            <Touchable onPress={end.onPress} style={styles.button}>
                <CompactText variant="titleSmall" style={{ color: colors.onPrimaryContainer }}>
                    {end.label}
                </CompactText>
            </Touchable>
            <Touchable onPress={nextInning.onPress} style={[styles.button, styles.mainButton]}>
                <CompactText variant="titleSmall" style={styles.mainLabel}>
                    {nextInning.label}
                </CompactText>
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    inning: { flexGrow: 1, flexShrink: 0 },
    bar: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md, borderRadius: RADIUS.control },
    button: { flexShrink: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.sm },
    mainButton: {
        marginLeft: SPACING.xs,
        paddingHorizontal: 10,
        borderRadius: RADIUS.control,
        backgroundColor: BRAND_COLORS.amber,
    },
    mainLabel: { color: BRAND_COLORS.navy },
});

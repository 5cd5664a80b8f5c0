import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { ApplyEdit } from '../../hooks/useLineupEdit';
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { BottomBar, Button } from '../common';
import type { PlanView } from './planView';
import { useFillInnings } from './useFillInnings';

function FillProgress({ progress }: { progress: number }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const percent = Math.round(progress * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('innings.filling')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.progress}
        >
            <Text variant="labelMedium" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {t('innings.filling')}
            </Text>
            <View style={[styles.track, { backgroundColor: colors.primaryContainer }]}>
                <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
            </View>
        </View>
    );
}

/** The bottom buttons. The search's state lives here, so that its progress does not render the grid. */
export function PlanActions({ view, applyEdit }: { view: PlanView; applyEdit: ApplyEdit }): ReactElement {
    const { t } = useTranslation();
    const { lineup, isFinished } = view;
    const { isRunning, progress, start } = useFillInnings(view, applyEdit);

    if (progress !== null) {
        return (
            <BottomBar>
                <FillProgress progress={progress} />
            </BottomBar>
        );
    }
    return (
        <BottomBar>
            <Button
                isCompact
                variant="outlined"
                label={t('innings.season.title')}
                onPress={() => router.navigate(`/team/${lineup.teamId}/season`)}
                style={styles.button}
            />
            {!isFinished && (
                <Button
                    isCompact
                    icon="auto-fix"
                    label={t(lineup.game ? 'innings.refill' : 'innings.fill')}
                    isLoading={isRunning}
                    onPress={start}
                    style={styles.button}
                />
            )}
        </BottomBar>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
    progress: { flex: 1, height: 48, justifyContent: 'center', gap: SPACING.sm },
    track: { height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
    bar: { flex: 1 },
});

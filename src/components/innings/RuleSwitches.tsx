import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { MAX_PLANNED_INNING_COUNT, TEAM_DEFAULTS, type RotationRules, type Team } from '../../domain/records';
import { useAdapters } from '../../services/adapters';
import { updateTeam, useAppDispatch } from '../../state';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Card, IconButton, SectionHeader, ToggleRow } from '../common';

function PitcherLimitStepper({ limit, onChange }: { limit: number; onChange: (limit: number) => void }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <View style={styles.stepper}>
            <View aria-live="polite" style={styles.limit}>
                <Text variant="bodyLarge">{t('innings.rules.pitcherLimit', { count: limit })}</Text>
            </View>
            <IconButton
                icon="minus-circle-outline"
                color={colors.primary}
                label={t('innings.rules.lowerLimit')}
                disabled={limit === 1}
                onPress={() => onChange(limit - 1)}
            />
            <IconButton
                icon="plus-circle-outline"
                color={colors.primary}
                label={t('innings.rules.raiseLimit')}
                disabled={limit === MAX_PLANNED_INNING_COUNT}
                onPress={() => onChange(limit + 1)}
            />
        </View>
    );
}

/** Saves each change to the team at once. */
export function RuleSwitches({ team: { id, rotationRules: rules } }: { team: Team }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { haptics } = useAdapters();
    const dispatch = useAppDispatch();

    function updateRules(changes: Partial<RotationRules>): void {
        dispatch(updateTeam(id, { rotationRules: { ...rules, ...changes } }));
        haptics.playTick();
    }

    function renderSwitch(name: Exclude<keyof RotationRules, 'maxPitcherInnings'>, description?: string): ReactElement {
        return (
            <ToggleRow
                title={t(`innings.rules.${name}`)}
                description={description}
                isOn={rules[name]}
                onChange={(isOn) => updateRules({ [name]: isOn })}
            />
        );
    }

    return (
        <>
            <SectionHeader title={t('innings.rules.playingTime')} />
            <Card>
                {renderSwitch('benchOrder')}
                {renderSwitch('consecutiveBench')}
                {renderSwitch('infieldByFourthInning', t('innings.rules.infieldHint'))}
                {renderSwitch('outfieldMinimum')}
            </Card>
            <Text variant="bodySmall" style={[styles.hint, { color: colors.onSurfaceVariant }]}>
                {t('innings.rules.playingTimeHint')}
            </Text>
            <SectionHeader title={t('innings.rules.pitching')} />
            <Card style={styles.lastCard}>
                <ToggleRow
                    title={t('innings.rules.maxPitcherInnings')}
                    isOn={rules.maxPitcherInnings !== null}
                    onChange={(isOn) =>
                        updateRules({ maxPitcherInnings: isOn ? TEAM_DEFAULTS.rotationRules.maxPitcherInnings : null })
                    }
                />
                {rules.maxPitcherInnings !== null && (
                    <PitcherLimitStepper
                        limit={rules.maxPitcherInnings}
                        onChange={(maxPitcherInnings) => updateRules({ maxPitcherInnings })}
                    />
                )}
                {renderSwitch('pitcherReturn')}
                {renderSwitch('pitchAfterCatching')}
                {renderSwitch('pitcherCatcherBan', t('innings.rules.pitcherCatcherBanHint'))}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    hint: { paddingVertical: SPACING.sm },
    lastCard: { marginBottom: SPACING.sm },
    stepper: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg },
    limit: { flex: 1 },
});

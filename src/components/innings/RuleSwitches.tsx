import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { MAX_PLANNED_INNING_COUNT, TEAM_DEFAULTS, type RotationRules, type Team } from '../../domain/records';
import { useAdapters } from '../../services/adapters';
import { updateTeam, useAppDispatch } from '../../state';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Card, SectionHeader, ToggleRow } from '../common';
import { Stepper } from '../gameDay/Stepper';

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
                    <Stepper
                        label={t('innings.rules.pitcherLimit', { count: rules.maxPitcherInnings })}
                        decrementLabel={t('innings.rules.lowerLimit')}
                        incrementLabel={t('innings.rules.raiseLimit')}
                        value={rules.maxPitcherInnings}
                        min={1}
                        max={MAX_PLANNED_INNING_COUNT}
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
});

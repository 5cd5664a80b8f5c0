import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import {
    getFormat,
    getMinSlotCount,
    getPlayerIdAtSpot,
    isLineupEmpty,
    setFormat,
    setPositionVacant,
    type LineupFormat,
} from '../../domain/lineup';
import { getFieldingPositions, type OutfielderCount } from '../../domain/positions';
import { MAX_SLOT_COUNT } from '../../domain/records';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Button, Chip, ChipGroup, SectionHeader, SegmentedControl, Sheet, ToggleRow } from '../common';
import type { EditorContext } from '../editor/editorContext';
import { Stepper } from './Stepper';

const OUTFIELDER_COUNTS: OutfielderCount[] = [3, 4];

function VacantPositions({ editor: { lineup, applyEdit } }: { editor: EditorContext }): ReactElement | null {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const positions = getFieldingPositions(lineup.outfielderCount).filter(
        (position) => getPlayerIdAtSpot(lineup, position) === null
    );
    if (positions.length === 0 || isLineupEmpty(lineup)) {
        return null;
    }
    return (
        <View style={styles.section}>
            <SectionHeader title={t('gameDay.format.shortHanded')} />
            <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                {t('gameDay.format.shortHandedHint')}
            </Text>
            <ChipGroup>
                {positions.map((position) => {
                    const isVacant = lineup.vacantPositions.includes(position);
                    return (
                        <Chip
                            key={position}
                            label={position}
                            accessibilityLabel={t('gameDay.format.playWithout', { position })}
                            icon={isVacant ? 'check' : undefined}
                            isSelected={isVacant}
                            onPress={() => applyEdit(setPositionVacant({ position, isVacant: !isVacant }))}
                        />
                    );
                })}
            </ChipGroup>
        </View>
    );
}

/** Each control applies at once, as its own history entry. */
export function FormatSheet({ editor }: { editor: EditorContext }): ReactElement {
    const { t } = useTranslation();
    const { lineup, applyEdit, setSheet } = editor;
    const format = getFormat(lineup);
    const { slotCount, outfielderCount } = format;
    const minSlotCount = getMinSlotCount(format);
    const isEveryoneFormat = format.battingFormat === 'everyone';
    const hasExtraHitters = !isEveryoneFormat && slotCount > minSlotCount;

    function changeFormat(values: Partial<LineupFormat>): void {
        void applyEdit(setFormat({ ...format, ...values }));
    }

    function changeOutfielderCount(count: OutfielderCount): void {
        changeFormat({
            outfielderCount: count,
            slotCount: hasExtraHitters ? slotCount : getMinSlotCount({ outfielderCount: count }),
        });
    }

    return (
        <Sheet
            title={t('gameDay.format.title')}
            subtitle={t('gameDay.format.subtitle')}
            onDismiss={() => setSheet(null)}
            footer={<Button label={t('common.done')} onPress={() => setSheet(null)} style={styles.fill} />}
        >
            <SectionHeader title={t('gameDay.format.batters')} />
            <View role="radiogroup" aria-label={t('gameDay.format.batters')}>
                <ToggleRow
                    role="radio"
                    title={t(outfielderCount === 4 ? 'gameDay.format.tenBatters' : 'gameDay.format.nineBatters')}
                    description={t('gameDay.format.fieldersBat')}
                    isOn={!isEveryoneFormat && !hasExtraHitters}
                    onChange={() => changeFormat({ battingFormat: 'standard', slotCount: minSlotCount })}
                />
                <ToggleRow
                    role="radio"
                    title={t('gameDay.format.everyone')}
                    description={t('gameDay.format.everyoneHint', { limit: MAX_SLOT_COUNT })}
                    isOn={isEveryoneFormat}
                    onChange={() => changeFormat({ battingFormat: 'everyone' })}
                />
                <ToggleRow
                    role="radio"
                    title={t('gameDay.format.extraHitters')}
                    description={t('gameDay.format.extraHittersHint')}
                    isOn={hasExtraHitters}
                    onChange={() => changeFormat({ battingFormat: 'standard', slotCount: Math.max(slotCount, minSlotCount + 1) })}
                />
            </View>
            {hasExtraHitters && (
                <Stepper
                    label={t('gameDay.format.batterCount', { batterCount: slotCount })}
                    decrementLabel={t('gameDay.format.removeBatter')}
                    incrementLabel={t('gameDay.format.addBatter')}
                    value={slotCount}
                    min={minSlotCount + 1}
                    max={MAX_SLOT_COUNT}
                    onChange={(count) => changeFormat({ slotCount: count })}
                />
            )}
            <SectionHeader title={t('gameDay.format.outfield')} style={styles.section} />
            <SegmentedControl
                label={t('gameDay.format.outfield')}
                options={OUTFIELDER_COUNTS.map((value) => ({
                    value,
                    label: t('gameDay.format.outfielderCount', { outfielderCount: value }),
                }))}
                value={outfielderCount}
                onChange={changeOutfielderCount}
            />
            <VacantPositions editor={editor} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    section: { marginTop: SPACING.sm },
});

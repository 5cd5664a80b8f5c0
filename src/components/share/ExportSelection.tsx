import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Lineup, Team } from '../../domain/records';
import { selectExportedRecords, type SharePayload } from '../../domain/share';
import { useLanguage } from '../../hooks/useLanguage';
import { formatLineupSummary } from '../../i18n/lineupSummary';
import { selectRoster, selectTeam, useAppSelector } from '../../state';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Banner, Button, CardRow, Icon, ListRow, SectionHeader, ToggleRow } from '../common';
import { formatCounts } from './format';
import { SummaryBar } from './SummaryBar';

interface SelectionRowProps {
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

/** A team with a selected lineup is exported whether or not it is selected, so its row has no checkbox. */
function TeamRow({ team, isIncluded, isOn, onChange }: SelectionRowProps & { team: Team; isIncluded: boolean }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const players = t('common.playerCount', { count: useAppSelector((state) => selectRoster(state, team.id).length) });
    if (isIncluded) {
        const description = t('share.export.includedTeam', { players });
        return <ListRow title={team.name} description={description} trailing={<Icon name="check" color={colors.primary} />} />;
    }
    return <ToggleRow role="checkbox" title={team.name} description={players} isOn={isOn} onChange={onChange} />;
}

function LineupRow({ lineup, isOn, onChange }: SelectionRowProps & { lineup: Lineup }): ReactElement {
    const { t } = useTranslation();
    const language = useLanguage();
    const teamName = useAppSelector((state) => selectTeam(state, lineup.teamId)?.name ?? '');
    const description = formatLineupSummary(t, language, teamName, lineup);
    return <ToggleRow role="checkbox" title={lineup.title} description={description} isOn={isOn} onChange={onChange} />;
}

interface ExportSelectionProps {
    records: SharePayload;
    /** Listed first, so that the lineup whose menu opened this screen is in view. */
    firstLineupId?: string;
    selectedIds: ReadonlySet<string>;
    onChange: (selectedIds: ReadonlySet<string>) => void;
    onExport: () => void;
}

export function ExportSelection({ records, firstLineupId, selectedIds, onChange, onExport }: ExportSelectionProps): ReactElement {
    const { t } = useTranslation();
    const { teams } = records;
    const lineups = useMemo(
        () => [
            ...records.lineups.filter(({ id }) => id === firstLineupId),
            ...records.lineups.filter(({ id }) => id !== firstLineupId),
        ],
        [records.lineups, firstLineupId]
    );
    const exportedRecords = selectExportedRecords(records, selectedIds);
    const includedTeamIds = new Set(exportedRecords.lineups.map(({ teamId }) => teamId));
    const areAllLineupsSelected = exportedRecords.lineups.length === lineups.length;
    const counts = formatCounts(t, exportedRecords);

    function setSelected(changedRecords: { id: string }[], isSelected: boolean): void {
        const ids = new Set(selectedIds);
        changedRecords.forEach(({ id }) => (isSelected ? ids.add(id) : ids.delete(id)));
        onChange(ids);
    }

    const header = (
        <>
            <Banner tone="neutral" message={t('share.export.notice')} />
            <SectionHeader title={t('share.kinds.teams')} style={styles.teamsHeader} />
            {teams.map((team, index) => (
                <CardRow key={team.id} isFirst={index === 0} isLast={index === teams.length - 1}>
                    <TeamRow
                        team={team}
                        isIncluded={includedTeamIds.has(team.id)}
                        isOn={selectedIds.has(team.id)}
                        onChange={(isOn) => setSelected([team], isOn)}
                    />
                </CardRow>
            ))}
            {lineups.length > 0 && (
                <View style={styles.lineupsHeader}>
                    <SectionHeader title={t('share.kinds.lineups')} />
                    <Button
                        variant="text"
                        label={t(areAllLineupsSelected ? 'share.export.clearAll' : 'share.export.selectAll')}
                        onPress={() => setSelected(lineups, !areAllLineupsSelected)}
                        style={styles.selectAll}
                    />
                </View>
            )}
        </>
    );

    return (
        <>
            <FlashList
                data={lineups}
                extraData={selectedIds}
                keyExtractor={({ id }) => id}
                ListHeaderComponent={header}
                renderItem={({ item, index }) => (
                    <CardRow isFirst={index === 0} isLast={index === lineups.length - 1}>
                        <LineupRow lineup={item} isOn={selectedIds.has(item.id)} onChange={(isOn) => setSelected([item], isOn)} />
                    </CardRow>
                )}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.content}
            />
            <SummaryBar summary={counts || t('share.export.nothingSelected')}>
                <Button icon="cloud-upload-outline" label={t('share.export.action')} disabled={counts === ''} onPress={onExport} />
            </SummaryBar>
        </>
    );
}

const styles = StyleSheet.create({
    content: { padding: SPACING.lg },
    teamsHeader: { marginTop: SPACING.sm },
    lineupsHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginTop: SPACING.xs },
    selectAll: { paddingHorizontal: SPACING.sm },
});

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isGameInProgress } from '../../domain/lineup';
import type { Lineup } from '../../domain/records';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLanguage } from '../../hooks/useLanguage';
import { useRouteLineup } from '../../hooks/useRouteLineup';
import { formatLineupSummary } from '../../i18n/lineupSummary';
import { selectRoster, selectTeam, useAppSelector } from '../../state';
import { SPACING } from '../../styles/metrics';
import { NotFoundScreen, Screen, SegmentedControl } from '../common';
import { useGameEdit } from '../gameDay/useGameEdit';
import { useKeepAwake } from '../gameDay/useKeepAwake';
import { InningsTab } from '../innings/InningsTab';
import { DhToggle } from './DhToggle';
import type { EditorContext, EditorSheet } from './editorContext';
import { EditorHeaderActions } from './EditorHeaderActions';
import { EditorSheets } from './EditorSheets';
import { LineupBoard } from './LineupBoard';
import { StatusRow } from './StatusRow';

type EditorView = 'field' | 'order' | 'innings';

function Editor({ lineup }: { lineup: Lineup }): ReactElement {
    const { t } = useTranslation();
    const language = useLanguage();
    const isTablet = useIsTablet();
    const teamName = useAppSelector((state) => selectTeam(state, lineup.teamId)?.name ?? '');
    const roster = useAppSelector((state) => selectRoster(state, lineup.teamId));
    const applyEdit = useGameEdit(lineup, roster);
    const [sheet, setSheet] = useState<EditorSheet | null>(null);
    const [chosenView, setChosenView] = useState<EditorView>('field');
    const editor: EditorContext = { lineup, roster, applyEdit, setSheet };
    useKeepAwake(isGameInProgress(lineup));

    // A tablet shows the order beside the field.
    const views: EditorView[] = isTablet ? ['field', 'innings'] : ['field', 'order', 'innings'];
    const view = views.includes(chosenView) ? chosenView : 'field';
    const options = views.map((value) => ({
        value,
        label: t(`editor.views.${isTablet && value === 'field' ? 'fieldAndOrder' : value}`),
    }));

    return (
        <Screen
            isFullWidth
            title={lineup.title}
            subtitle={formatLineupSummary(t, language, teamName, lineup)}
            actions={<EditorHeaderActions lineupId={lineup.id} setSheet={setSheet} />}
        >
            <View style={styles.controls}>
                <SegmentedControl
                    label={t('editor.views.label')}
                    options={options}
                    value={view}
                    onChange={setChosenView}
                    style={styles.views}
                />
                <DhToggle editor={editor} />
            </View>
            {view === 'innings' && isGameInProgress(lineup) && <StatusRow editor={editor} />}
            {view === 'innings' ? (
                <InningsTab editor={editor} />
            ) : (
                <LineupBoard editor={editor} hasField={view === 'field'} hasOrder={view === 'order' || isTablet} />
            )}
            {sheet && <EditorSheets editor={editor} sheet={sheet} />}
        </Screen>
    );
}

export function EditorScreen(): ReactElement {
    const lineup = useRouteLineup();
    return lineup ? <Editor lineup={lineup} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
    controls: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
    views: { flex: 1 },
});

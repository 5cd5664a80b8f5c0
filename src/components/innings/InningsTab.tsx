import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBench, getFormat, setFormat } from '../../domain/lineup';
import type { RotationRules } from '../../domain/records';
import { selectTeam, useAppSelector } from '../../state';
import { MAX_CONTENT_WIDTH, SPACING } from '../../styles/metrics';
import { Button, EmptyState } from '../common';
import type { EditorContext } from '../editor/editorContext';
import { FairnessBanner } from './FairnessBanner';
import { PlanActions } from './PlanActions';
import { PlanGrid } from './PlanGrid';
import { PlanSheets } from './PlanSheets';
import { buildPlanView, type PlanSheet } from './planView';

function FormatOffer({ editor: { lineup, applyEdit } }: { editor: EditorContext }): ReactElement {
    const { t } = useTranslation();
    return (
        <EmptyState icon="scale-balance" title={t('innings.otherFormat.title')} message={t('innings.otherFormat.message')}>
            <Button
                label={t('innings.otherFormat.action')}
                onPress={() => applyEdit(setFormat({ ...getFormat(lineup), battingFormat: 'everyone' }))}
            />
        </EmptyState>
    );
}

function Planner({ editor, rules }: { editor: EditorContext; rules: RotationRules }): ReactElement {
    const { t } = useTranslation();
    const { lineup, roster, applyEdit } = editor;
    const [sheet, setSheet] = useState<PlanSheet | null>(null);
    const view = useMemo(() => buildPlanView(lineup, roster, rules), [lineup, roster, rules]);

    if (view.rows.length === 0 && getBench(lineup, roster).length === 0) {
        return (
            <EmptyState icon="account-group-outline" title={t('innings.empty.title')} message={t('innings.empty.noPlayersMessage')}>
                <Button icon="plus" label={t('innings.empty.addPlayers')} onPress={() => editor.setSheet({ type: 'addPlayers' })} />
            </EmptyState>
        );
    }
    return (
        <View style={styles.tab}>
            {view.rows.length === 0 ? (
                <EmptyState icon="table-large" title={t('innings.empty.title')} message={t('innings.empty.message')} />
            ) : (
                <View style={styles.content}>
                    <FairnessBanner view={view} onShowProblems={() => setSheet({ type: 'problems' })} />
                    <PlanGrid view={view} onOpenSheet={setSheet} />
                </View>
            )}
            <PlanActions view={view} applyEdit={applyEdit} />
            {sheet && <PlanSheets view={view} sheet={sheet} applyEdit={applyEdit} onDismiss={() => setSheet(null)} />}
        </View>
    );
}

/** The editor's Innings view: the fairness banner, the grid and the bottom buttons. */
export function InningsTab({ editor }: { editor: EditorContext }): ReactElement | null {
    const { lineup } = editor;
    const rules = useAppSelector((state) => selectTeam(state, lineup.teamId)?.rotationRules);
    if (!rules) {
        return null;
    }
    return lineup.battingFormat === 'everyone' ? <Planner editor={editor} rules={rules} /> : <FormatOffer editor={editor} />;
}

const styles = StyleSheet.create({
    tab: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
    content: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
});

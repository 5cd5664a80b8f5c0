import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Lineup } from '../../domain/records';
import { saveFilledInnings } from '../../domain/rotation/planEdits';
import { planInnings } from '../../domain/rotation/planner';
import { getSeasonBenchCounts } from '../../domain/rotation/seasonTotals';
import type { ApplyEdit } from '../../hooks/useLineupEdit';
import { useSnackbar } from '../../hooks/useSnackbar';
import { selectLineups, useAppStore } from '../../state';
import type { PlanView } from './planView';

/** The search time between two returns to the event loop. */
const BATCH_DURATION_MS = 24;
/** A shorter search shows no progress, which would only flicker. */
const PROGRESS_DELAY_MS = 250;
const MAX_SEED = 2 ** 31;

interface Fill {
    isRunning: boolean;
    /** From 0 to 1 once the search has run for `PROGRESS_DELAY_MS`; otherwise null. */
    progress: number | null;
    start: () => void;
}

/** Runs the planner in batches and saves its plan as one edit. A change of `view` or an unmount cancels the search. */
export function useFillInnings(view: PlanView, applyEdit: ApplyEdit): Fill {
    const { t } = useTranslation();
    const store = useAppStore();
    const showSnackbar = useSnackbar();
    const [run, setRun] = useState<{ view: PlanView; search: Generator<number, Lineup> } | null>(null);
    const [progress, setProgress] = useState<number | null>(null);
    const search = run?.view === view ? run.search : null;

    const savePlan = useEffectEvent(async (plannedLineup: Lineup) => {
        setRun(null);
        if (!(await applyEdit(saveFilledInnings(plannedLineup)))) {
            showSnackbar(t('innings.fillUnchanged'));
        }
    });

    useEffect(() => {
        if (!search) {
            return undefined;
        }
        const startTime = Date.now();
        const runBatch = (): void => {
            const deadline = Date.now() + BATCH_DURATION_MS;
            let step = search.next();
            while (!step.done && Date.now() < deadline) {
                step = search.next();
            }
            if (step.done) {
                savePlan(step.value);
                return;
            }
            if (Date.now() - startTime >= PROGRESS_DELAY_MS) {
                setProgress(step.value);
            }
            timer = setTimeout(runBatch);
        };
        let timer = setTimeout(runBatch);
        return () => clearTimeout(timer);
    }, [search]);

    function start(): void {
        const { lineup, roster, rules } = view;
        const seasonBenchCounts = getSeasonBenchCounts(selectLineups(store.getState()), lineup);
        setProgress(null);
        setRun({
            view,
            search: planInnings({ lineup, roster, rules, seasonBenchCounts, seed: Math.floor(Math.random() * MAX_SEED) }),
        });
    }

    return { isRunning: search !== null, progress: search && progress, start };
}

import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../common';
import type { PlanView } from './planView';
import { describeProblems } from './problems';

function describeFairness(t: TFunction, { rows }: PlanView): string {
    const benchCounts = rows.filter(({ cells }) => !cells.includes('absent')).map(({ benchCount }) => benchCount);
    const min = Math.min(...benchCounts);
    const max = Math.max(...benchCounts);
    if (rows.every(({ benchCount }) => benchCount === 0)) {
        return t('innings.banner.nobodySits');
    }
    if (max === min && max > 0) {
        return t('innings.banner.sameBench', { count: max });
    }
    return max === min + 1 ? t('innings.banner.closeBench', { min, max }) : t('innings.banner.rulesMet');
}

export function FairnessBanner({ view, onShowProblems }: { view: PlanView; onShowProblems: () => void }): ReactElement {
    const { t } = useTranslation();
    const problems = describeProblems(t, view);
    if (problems.length > 0) {
        const params = { inning: problems[0].inning, problem: problems[0].text, moreCount: problems.length - 1 };
        const message = t(problems.length === 1 ? 'innings.banner.problem' : 'innings.banner.problemAndMore', params);
        return (
            <Banner
                hasFixedHeight
                role="alert"
                tone="warning"
                message={message}
                action={{ label: t('innings.banner.details'), onPress: onShowProblems }}
            />
        );
    }
    const action = { label: t('innings.banner.rules'), onPress: () => router.navigate(`/team/${view.lineup.teamId}/rules`) };
    const inning = view.review.firstUnplannedInning;
    return inning === null ? (
        <Banner hasFixedHeight tone="success" icon="scale-balance" message={describeFairness(t, view)} action={action} />
    ) : (
        <Banner hasFixedHeight tone="neutral" message={t('innings.banner.unplanned', { inning })} action={action} />
    );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollPage } from '../common';
import { TagsSection } from './TagsSection';
import { TeamsSection } from './TeamsSection';

export function TeamsAndTagsScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen title={t('teams.title')}>
            <ScrollPage>
                <TeamsSection />
                <TagsSection />
            </ScrollPage>
        </Screen>
    );
}

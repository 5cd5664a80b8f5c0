import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Sheet } from '../common';
import { ProblemNotice } from './ProblemNotice';
import type { ImportProblem } from './useRosterSources';

interface AddPageSheetProps {
    /** Why the previous photo added no rows. */
    problem: ImportProblem | null;
    onTakePhoto: () => void;
    onChoosePhoto: () => void;
    onDismiss: () => void;
}

export function AddPageSheet({ problem, onTakePhoto, onChoosePhoto, onDismiss }: AddPageSheetProps): ReactElement {
    const { t } = useTranslation();

    function runSource(openSource: () => void): void {
        onDismiss();
        openSource();
    }

    return (
        <Sheet title={t('rosterImport.photo.addPage')} onDismiss={onDismiss}>
            {problem && <ProblemNotice problem={problem} />}
            <ListRow icon="camera-outline" title={t('rosterImport.sources.camera')} onPress={() => runSource(onTakePhoto)} />
            <ListRow icon="image-outline" title={t('rosterImport.sources.library')} onPress={() => runSource(onChoosePhoto)} />
        </Sheet>
    );
}

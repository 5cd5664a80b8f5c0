import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { selectTeams, useAppSelector } from '../../state';
import { ReviewScreen } from './ReviewScreen';
import { SourceScreen } from './SourceScreen';
import type { RosterSource } from './useRosterSources';

/** The two steps share one route, so a roster never passes through route parameters or the store before it is imported. */
export function RosterImportScreen(): ReactElement {
    const params = useLocalSearchParams<{ teamId?: string }>();
    const teams = useAppSelector(selectTeams);
    const [teamId, setTeamId] = useState(params.teamId ?? (teams.length === 1 ? teams[0].id : null));
    const [text, setText] = useState('');
    const [source, setSource] = useState<RosterSource | null>(null);

    return source ? (
        <ReviewScreen source={source} teamId={teamId} onChangeTeam={setTeamId} onClose={() => setSource(null)} />
    ) : (
        <SourceScreen text={text} onChangeText={setText} onRead={setSource} />
    );
}

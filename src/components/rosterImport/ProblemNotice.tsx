import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../domain/roster/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAdapters } from '../../services/adapters';
import { RADIUS, SPACING } from '../../styles/metrics';
import { getToneColors, useAppTheme, type Tone } from '../../styles/theme';
import { Button, Icon } from '../common';
import type { ImportProblem } from './useRosterSources';

const TONES: Partial<Record<ImportProblem, Tone>> = {
    cancelled: 'neutral',
    denied: 'warning',
    unavailable: 'warning',
    noText: 'warning',
};

/** Says why a source gave no rows, and what to do next. */
export function ProblemNotice({ problem }: { problem: ImportProblem }): ReactElement {
    const { t } = useTranslation();
    const { camera } = useAdapters();
    const tone = TONES[problem] ?? 'error';
    const { text: color, fill } = getToneColors(useAppTheme().colors, tone);
    const title = t(`rosterImport.problems.${problem}.title`);
    useAnnouncement(title);

    return (
        <View role="alert" style={[styles.notice, { backgroundColor: fill }]}>
            <Icon name={tone === 'neutral' ? 'information-outline' : 'alert-circle-outline'} color={color} size={22} />
            <View style={styles.texts}>
                <Text variant="titleSmall" style={{ color }}>
                    {title}
                </Text>
                <Text variant="bodyMedium" style={{ color }}>
                    {t(`rosterImport.problems.${problem}.message`, {
                        maxRowCount: MAX_ROW_COUNT,
                        maxMegabytes: MAX_FILE_MEGABYTES,
                    })}
                </Text>
                {problem === 'denied' && (
                    <Button label={t('rosterImport.openSettings')} onPress={() => camera.openSettings()} style={styles.button} />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.card },
    texts: { flex: 1, gap: 2 },
    button: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});

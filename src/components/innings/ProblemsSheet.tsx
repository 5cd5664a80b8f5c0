import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '../../styles/theme';
import { Button, Icon, ListRow, SectionHeader, Sheet } from '../common';
import type { PlanView } from './planView';
import { describeProblems } from './problems';

export function ProblemsSheet({ view, onDismiss }: { view: PlanView; onDismiss: () => void }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const problems = describeProblems(t, view);

    function openRules(): void {
        onDismiss();
        router.navigate(`/team/${view.lineup.teamId}/rules`);
    }

    return (
        <Sheet
            title={t('innings.problems.title')}
            footer={
                <Button
                    variant="outlined"
                    icon="scale-balance"
                    label={t('innings.rules.title')}
                    onPress={openRules}
                    style={styles.button}
                />
            }
            onDismiss={onDismiss}
        >
            {!view.isFinished && (
                <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                    {t('innings.problems.advice')}
                </Text>
            )}
            {problems.map(({ inning, text, ruleText }, index) => (
                <Fragment key={index}>
                    {inning !== problems[index - 1]?.inning && <SectionHeader title={t('innings.inning', { inning })} />}
                    <ListRow
                        accessible
                        leading={<Icon name="alert-circle-outline" color={colors.error} />}
                        title={text}
                        description={ruleText}
                    />
                </Fragment>
            ))}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    button: { flex: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Button, Card, Icon, ListRow, LoadingState, Screen, ScrollPage, SectionHeader, type IconName } from '../common';
import { ProblemNotice } from './ProblemNotice';
import { useRosterSources, type RosterSource } from './useRosterSources';

interface SourceScreenProps {
    text: string;
    onChangeText: (text: string) => void;
    onRead: (source: RosterSource) => void;
}

interface SourceRowProps {
    source: 'file' | 'camera' | 'library';
    icon: IconName;
    onPress: () => void;
}

function SourceRow({ source, icon, onPress }: SourceRowProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <ListRow
            title={t(`rosterImport.sources.${source}`)}
            description={t(`rosterImport.sources.${source}Hint`)}
            leading={
                <View style={[styles.icon, { backgroundColor: colors.primaryContainer }]}>
                    <Icon name={icon} color={colors.onPrimaryContainer} />
                </View>
            }
            trailing={<Icon name="chevron-right" color={colors.onSurfaceVariant} />}
            onPress={onPress}
            style={[styles.sourceRow, source !== 'file' && styles.dividedRow, { borderColor: colors.outlineVariant }]}
        />
    );
}

export function SourceScreen({ text, onChangeText, onRead }: SourceScreenProps): ReactElement {
    const { t } = useTranslation();
    const { colors, typefaces } = useAppTheme();
    const { activity, problem, chooseFile, takePhoto, choosePhoto, readText } = useRosterSources(onRead);
    const hasText = text.trim() !== '';
    useDiscardGuard(hasText);

    function reviewText(): void {
        Keyboard.dismiss();
        readText(text);
    }

    if (activity) {
        return (
            <Screen title={t('rosterImport.title')}>
                <LoadingState message={t(`rosterImport.${activity}`)} />
            </Screen>
        );
    }
    return (
        <Screen title={t('rosterImport.title')}>
            {/* A new problem mounts the page again, which scrolls it back to the notice. */}
            <ScrollPage
                key={problem}
                footer={
                    <Button
                        label={t('rosterImport.sources.review')}
                        disabled={!hasText}
                        onPress={reviewText}
                        style={styles.button}
                    />
                }
            >
                {problem && <ProblemNotice problem={problem} />}
                <Card>
                    <SourceRow source="file" icon="file-delimited-outline" onPress={chooseFile} />
                    <SourceRow source="camera" icon="camera-outline" onPress={takePhoto} />
                    <SourceRow source="library" icon="image-outline" onPress={choosePhoto} />
                </Card>
                <View>
                    <SectionHeader title={t('rosterImport.sources.pasteHeading')} />
                    <TextInput
                        multiline
                        aria-label={t('rosterImport.sources.pasteLabel')}
                        placeholder={t('rosterImport.sources.pastePlaceholder')}
                        placeholderTextColor={colors.onSurfaceVariant}
                        autoCorrect={false}
                        value={text}
                        onChangeText={onChangeText}
                        style={[
                            styles.pasteInput,
                            typefaces.regular,
                            { color: colors.onSurface, backgroundColor: colors.surface, borderColor: colors.outline },
                        ]}
                    />
                </View>
            </ScrollPage>
        </Screen>
    );
}

const styles = StyleSheet.create({
    sourceRow: { minHeight: 68 },
    dividedRow: { borderTopWidth: 1 },
    icon: { width: 44, height: 44, borderRadius: 22, alignItems: 'center', justifyContent: 'center' },
    pasteInput: {
        height: 176,
        padding: SPACING.md,
        borderWidth: 1,
        borderRadius: RADIUS.card,
        fontSize: 16,
        textAlignVertical: 'top',
    },
    button: { flex: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Button, Card, IconButton, SectionHeader } from '../common';

const MAX_LISTED_LINE_COUNT = 20;

interface ReviewTableFooterProps {
    skippedLines: string[];
    isFull: boolean;
    onAppendRow: (skippedLineIndex?: number) => void;
}

/** Lets the coach add a player whom the source missed, or whose line was taken for a title. */
export function ReviewTableFooter({ skippedLines, isFull, onAppendRow }: ReviewTableFooterProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const mutedText = { color: colors.onSurfaceVariant };
    const unlistedLineCount = skippedLines.length - MAX_LISTED_LINE_COUNT;
    return (
        <View style={styles.footer}>
            <Button
                variant="text"
                icon="plus"
                label={t('rosterImport.review.addRow')}
                disabled={isFull}
                onPress={() => onAppendRow()}
            />
            {skippedLines.length > 0 && (
                <>
                    <SectionHeader title={t('rosterImport.review.skipped')} />
                    <Card style={styles.card}>
                        {skippedLines.slice(0, MAX_LISTED_LINE_COUNT).map((line, index) => (
                            <View key={index} style={styles.line}>
                                <Text variant="bodyMedium" numberOfLines={2} style={[styles.lineText, mutedText]}>
                                    {line}
                                </Text>
                                <IconButton
                                    icon="account-plus-outline"
                                    label={t('rosterImport.review.restoreLine', { line })}
                                    disabled={isFull}
                                    onPress={() => onAppendRow(index)}
                                />
                            </View>
                        ))}
                        {unlistedLineCount > 0 && (
                            <Text variant="bodyMedium" style={[styles.remainder, mutedText]}>
                                {t('rosterImport.review.moreSkipped', { count: unlistedLineCount })}
                            </Text>
                        )}
                    </Card>
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    footer: { paddingTop: SPACING.xs },
    card: { paddingRight: 0 },
    line: { flexDirection: 'row', alignItems: 'center' },
    lineText: { flex: 1 },
    remainder: { paddingBottom: SPACING.md },
});

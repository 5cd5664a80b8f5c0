import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { ActiveShare } from '../../domain/records';
import { useLanguage } from '../../hooks/useLanguage';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Card, Icon, Numeral, ScrollPage, Touchable } from '../common';
import { formatCodeLabel, formatExpiry, formatSharedTeam } from './format';
import { StopSharingButton } from './StopSharingButton';

interface LiveCodeListProps {
    shares: ActiveShare[];
    /** Epoch milliseconds. */
    now: number;
    onOpen: (shareId: string) => void;
}

export function LiveCodeList({ shares, now, onOpen }: LiveCodeListProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const language = useLanguage();

    return (
        <ScrollPage>
            {shares.map((share) => {
                const contentLines = [share.lineupTitles, share.teams.map((team) => formatSharedTeam(t, team))]
                    .filter((items) => items.length > 0)
                    .map((items) => items.join(t('common.listSeparator')));
                const expiry = formatExpiry(t, language, share.expiresAt, now);
                return (
                    <Card key={share.id}>
                        <Touchable
                            aria-label={[formatCodeLabel(t, share.code), ...contentLines, expiry].join(t('common.listSeparator'))}
                            onPress={() => onOpen(share.id)}
                            style={[styles.summary, { borderBottomColor: colors.outlineVariant }]}
                        >
                            <View style={styles.texts}>
                                <Numeral size={34} color={colors.orderText} style={styles.code}>
                                    {share.code}
                                </Numeral>
                                {contentLines.map((line, index) => (
                                    <Text key={index} variant={index === 0 ? 'labelLarge' : 'bodyMedium'} numberOfLines={2}>
                                        {line}
                                    </Text>
                                ))}
                                <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                                    {expiry}
                                </Text>
                            </View>
                            <Icon name="chevron-right" color={colors.onSurfaceVariant} />
                        </Touchable>
                        <StopSharingButton share={share} />
                    </Card>
                );
            })}
        </ScrollPage>
    );
}

const styles = StyleSheet.create({
    summary: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingTop: SPACING.sm,
        paddingBottom: SPACING.md,
        borderBottomWidth: 1,
    },
    texts: { flex: 1, gap: 2 },
    code: { textAlign: 'left', letterSpacing: 4 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { ActiveShare } from '../../domain/records';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLanguage } from '../../hooks/useLanguage';
import { useSnackbar } from '../../hooks/useSnackbar';
import { formatDate } from '../../i18n/dates';
import { useAdapters } from '../../services/adapters';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Banner, Button, Card, Icon, ScrollPage, SectionHeader, type IconName } from '../common';
import { CodeDigits } from './CodeDigits';
import { formatCodeLabel, formatExpiry, formatSharedTeam } from './format';
import { StopSharingButton } from './StopSharingButton';

/** More lineups than this are shown as a count. */
const MAX_TITLE_COUNT = 8;

function ContentLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={styles.contentLine}>
            <Icon name={icon} size={20} color={colors.onSurfaceVariant} />
            <Text variant="bodyLarge" style={styles.flexible}>
                {text}
            </Text>
        </View>
    );
}

export function ShareCodeView({ share, now }: { share: ActiveShare; now: number }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const language = useLanguage();
    const { copyText, fileSharing } = useAdapters();
    const showSnackbar = useSnackbar();
    const { code, expiresAt, lineupTitles, teams } = share;
    const lineupLines =
        lineupTitles.length > MAX_TITLE_COUNT ? [t('share.counts.lineups', { count: lineupTitles.length })] : lineupTitles;
    const codeLabel = formatCodeLabel(t, code);
    useAnnouncement(codeLabel);

    function showActionFailure(): void {
        showSnackbar(t('share.code.actionFailed'));
    }

    function copyCode(): void {
        copyText(code).then(() => showSnackbar(t('share.code.copied')), showActionFailure);
    }

    function sendCode(): void {
        const date = formatDate(expiresAt, 'dateTime', language);
        fileSharing.shareText(t('share.code.message', { code, date, button: t('lineups.importByCode') })).catch(showActionFailure);
    }

    return (
        <ScrollPage>
            <View style={styles.heading}>
                <Icon name="cloud-check-outline" size={48} color={colors.success} />
                <Text role="heading" variant="headlineSmall" style={styles.centered}>
                    {t('share.code.heading')}
                </Text>
            </View>
            <View accessible role="img" aria-label={codeLabel}>
                <CodeDigits digits={code} />
            </View>
            <Text variant="bodyMedium" style={[styles.centered, { color: colors.onSurfaceVariant }]}>
                {formatExpiry(t, language, expiresAt, now)}
            </Text>
            <View style={styles.buttons}>
                <Button
                    variant="outlined"
                    icon="content-copy"
                    label={t('share.code.copy')}
                    onPress={copyCode}
                    style={styles.flexible}
                />
                <Button icon="export-variant" label={t('share.code.send')} onPress={sendCode} style={styles.flexible} />
            </View>
            <Card style={styles.contents}>
                <SectionHeader title={t('share.code.contents')} />
                {lineupLines.map((text, index) => (
                    <ContentLine key={index} icon="clipboard-list-outline" text={text} />
                ))}
                {teams.map((team, index) => (
                    <ContentLine key={index} icon="account-group-outline" text={formatSharedTeam(t, team)} />
                ))}
            </Card>
            <Banner tone="neutral" message={t('share.code.notice')} />
            <StopSharingButton share={share} />
        </ScrollPage>
    );
}

const styles = StyleSheet.create({
    heading: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.sm },
    centered: { textAlign: 'center' },
    buttons: { flexDirection: 'row', gap: SPACING.md, marginVertical: SPACING.xs },
    flexible: { flex: 1 },
    contents: { paddingVertical: SPACING.xs },
    contentLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.sm },
});

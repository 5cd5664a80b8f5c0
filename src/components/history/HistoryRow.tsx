import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { HistoryEntry } from '../../domain/records';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDate } from '../../i18n/dates';
import { translateChange } from '../../i18n/messages';
import { useAppTheme } from '../../styles/theme';
import { Icon, ListRow, Numeral, StatusBadge } from '../common';

interface HistoryRowProps {
    entry: HistoryEntry;
    isCurrent: boolean;
    onPress: () => void;
}

export function HistoryRow({ entry, isCurrent, onPress }: HistoryRowProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const language = useLanguage();
    const time = formatDate(entry.at, 'time', language);
    const { game } = entry.snapshot;
    return (
        <ListRow
            leading={
                <Numeral size={20} color={colors.orderText} style={styles.seq}>
                    {entry.seq}
                </Numeral>
            }
            title={translateChange(t, entry.description)}
            description={game ? `${time} · ${t('gameDay.game.inning', { inning: game.inning })}` : time}
            trailing={
                isCurrent ? (
                    <StatusBadge tone="success" label={t('history.current')} />
                ) : (
                    <Icon name="chevron-right" color={colors.onSurfaceVariant} />
                )
            }
            onPress={onPress}
        />
    );
}

const styles = StyleSheet.create({
    seq: { minWidth: 28 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { SharePayload } from '../../domain/share';
import { COMPACT_FONT_SCALE } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Numeral } from '../common';
import { RECORD_KINDS } from './format';

export function RecordCounts({ records }: { records: SharePayload }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <View style={styles.row}>
            {RECORD_KINDS.map((kind) => (
                <View
                    key={kind}
                    accessible
                    role="group"
                    aria-label={t(`share.counts.${kind}`, { count: records[kind].length })}
                    style={styles.count}
                >
                    <Numeral size={30} color={colors.orderText}>
                        {records[kind].length}
                    </Numeral>
                    <Text variant="bodySmall" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={{ color: colors.onSurfaceVariant }}>
                        {t(`share.kinds.${kind}`, { count: records[kind].length })}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    count: { flex: 1, alignItems: 'center' },
});

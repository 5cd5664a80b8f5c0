import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { Resolution } from '../../domain/share';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { CardRow, ListRow, SectionHeader, SegmentedControl, StatusBadge, TagDot } from '../common';
import type { PreviewRow } from './previewRows';

interface PreviewRecordRowProps {
    row: PreviewRow;
    onResolve: (id: string, resolution: Resolution) => void;
}

export function PreviewRecordRow({ row, onResolve }: PreviewRecordRowProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { fontScale } = useWindowDimensions();
    const { id, kind, isFirst, isLast, resolution } = row;
    const { title, description, outcome, version, tagColor } = row.getText();
    // Players are many and have short names, so their choice is beside the name, unless the text is enlarged.
    const isChoiceBelow = kind === 'lineups' || kind === 'teams' || fontScale > 1;
    const choice = resolution && (
        <SegmentedControl<Resolution>
            label={title}
            options={[
                { value: 'skip', label: t('share.preview.skip') },
                { value: 'keepBoth', label: t('share.preview.keepBoth') },
            ]}
            value={resolution}
            onChange={(value) => onResolve(id, value)}
            style={!isChoiceBelow && styles.inlineChoice}
        />
    );

    function renderTrailing(): ReactElement | null {
        if (resolution === null) {
            return <StatusBadge tone="success" label={t('share.preview.new')} />;
        }
        if (version) {
            return <StatusBadge tone={version === 'same' ? 'neutral' : 'warning'} label={t(`share.preview.versions.${version}`)} />;
        }
        return isChoiceBelow ? null : choice;
    }

    return (
        <>
            {isFirst && <SectionHeader title={t(`share.kinds.${kind}`)} style={styles.header} />}
            <CardRow isFirst={isFirst} isLast={isLast}>
                <ListRow
                    title={title}
                    description={description}
                    leading={tagColor && <TagDot color={tagColor} />}
                    trailing={renderTrailing()}
                    style={styles.row}
                />
                {choice && isChoiceBelow && <View style={styles.below}>{choice}</View>}
                {outcome ? (
                    <Text variant="bodySmall" style={[styles.below, { color: colors.onSurfaceVariant }]}>
                        {outcome}
                    </Text>
                ) : null}
            </CardRow>
        </>
    );
}

const styles = StyleSheet.create({
    header: { marginTop: SPACING.sm },
    row: { gap: SPACING.sm },
    inlineChoice: { width: 168 },
    below: { paddingBottom: SPACING.sm + 2 },
});

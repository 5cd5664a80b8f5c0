import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Resolution } from '../../domain/share';
import { SPACING } from '../../styles/metrics';
import { CardRow, ListRow, SectionHeader, SegmentedControl, StatusBadge, TagDot } from '../common';
import type { PreviewRow } from './previewRows';

interface PreviewRecordRowProps {
    row: PreviewRow;
    onResolve: (id: string, resolution: Resolution) => void;
}

export function PreviewRecordRow({ row, onResolve }: PreviewRecordRowProps): ReactElement {
    const { t } = useTranslation();
    const { id, kind, isFirst, isLast, resolution } = row;
    const { title, lines, tagColor } = row.getText();
    const trailing = resolution ? (
        <SegmentedControl<Resolution>
            label={title}
            options={[
                { value: 'skip', label: t('share.preview.skip') },
                { value: 'keepBoth', label: t('share.preview.keepBoth') },
            ]}
            value={resolution}
            onChange={(value) => onResolve(id, value)}
            style={styles.choice}
        />
    ) : (
        <StatusBadge tone="success" label={t('share.preview.new')} />
    );

    return (
        <>
            {isFirst && <SectionHeader title={t(`share.kinds.${kind}`)} style={styles.header} />}
            <CardRow isFirst={isFirst} isLast={isLast}>
                <ListRow
                    title={title}
                    description={lines.filter(Boolean).join('\n')}
                    leading={tagColor && <TagDot color={tagColor} />}
                    trailing={trailing}
                    style={styles.row}
                />
            </CardRow>
        </>
    );
}

const styles = StyleSheet.create({
    header: { marginTop: SPACING.sm },
    row: { gap: SPACING.sm },
    choice: { width: 164 },
});

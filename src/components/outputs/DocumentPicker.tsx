import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { DocumentId } from '../../documents/outputs';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Icon, Touchable, type IconName } from '../common';

const DOCUMENT_ICONS: Record<DocumentId, IconName> = {
    field: 'baseball-diamond-outline',
    memberSheet: 'clipboard-list-outline',
    lineupSheet: 'pin-outline',
    dugoutChart: 'table-large',
    scoresheet: 'scoreboard-outline',
    text: 'message-text-outline',
};

/** More documents than this take two rows, so that none is hidden off the side of a small phone. */
const MAX_ONE_ROW_COUNT = 4;

interface DocumentPickerProps {
    documentIds: DocumentId[];
    value: DocumentId;
    onChange: (documentId: DocumentId) => void;
}

export function DocumentPicker({ documentIds, value, onChange }: DocumentPickerProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const tileShape = documentIds.length > MAX_ONE_ROW_COUNT ? styles.wideTile : styles.tallTile;
    return (
        <View role="radiogroup" aria-label={t('outputs.documentsLabel')} style={styles.group}>
            {documentIds.map((documentId) => {
                const isSelected = documentId === value;
                const color = isSelected ? colors.onPrimary : colors.onSurface;
                const fill = isSelected
                    ? { backgroundColor: colors.primary, borderColor: colors.primary }
                    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
                return (
                    <Touchable
                        key={documentId}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onChange(documentId)}
                        style={[styles.tile, tileShape, fill]}
                    >
                        <Icon name={DOCUMENT_ICONS[documentId]} size={20} color={isSelected ? colors.onPrimary : colors.primary} />
                        <Text variant="labelSmall" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={[styles.label, { color }]}>
                            {t(`outputs.documents.${documentId}`)}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    tile: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.xs,
        borderWidth: 1,
        borderRadius: RADIUS.control,
    },
    tallTile: { flexBasis: '20%', paddingVertical: SPACING.sm },
    wideTile: { minWidth: '28%', flexDirection: 'row', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 2 },
    label: { flexShrink: 1, textAlign: 'center' },
});

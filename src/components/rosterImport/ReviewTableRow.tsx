import type { TFunction } from 'i18next';
import { memo, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from 'react-native-paper';

import { MAX_NAME_LENGTH, MAX_TAG_NAME_LENGTH } from '../../domain/records';
import type { ReviewAction, ReviewRow, RowStatus } from '../../domain/roster/review';
import type { RowError } from '../../domain/roster/rows';
import { NUMERAL_TYPEFACE } from '../../styles/fonts';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { CardRow, CheckboxIndicator, IconButton, Touchable } from '../common';
import { tableLayout } from './tableLayout';

type CellField = 'jerseyNumber' | 'name' | 'positions';

const CELLS: { field: CellField; errors: RowError[]; inputProps: TextInputProps }[] = [
    { field: 'jerseyNumber', errors: ['jerseyNumber'], inputProps: { inputMode: 'numeric', selectTextOnFocus: true } },
    { field: 'name', errors: ['nameMissing', 'nameUndecodable', 'nameTooLong'], inputProps: { autoCapitalize: 'words' } },
    { field: 'positions', errors: [], inputProps: { autoCapitalize: 'characters' } },
];

interface ReviewTableRowProps extends RowStatus {
    teamName: string | undefined;
    isLast: boolean;
    dispatch: Dispatch<ReviewAction>;
    onOpenDetails: (id: number) => void;
}

function formatDetails({ player: { nameReading, bats, throws, tagNames } }: ReviewRow, t: TFunction): string {
    const hands = t('rosterImport.details.hands', {
        bats: bats ? t(`common.bats.${bats}`) : '',
        throws: throws ? t(`rosterImport.details.throws.${throws}`) : '',
    });
    return [nameReading, hands.trim(), ...tagNames].filter(Boolean).join(' · ');
}

/** Holds no state, because the list recycles it for other rows. */
export const ReviewTableRow = memo(function ReviewTableRow({
    row,
    duplicate,
    isSelected,
    teamName,
    isLast,
    dispatch,
    onOpenDetails,
}: ReviewTableRowProps): ReactElement {
    const { t } = useTranslation();
    const { colors, typefaces } = useAppTheme();
    const { id, values, errors, unknownPositionWords } = row;
    const isInvalid = errors.length > 0;
    const limits = { maxNameLength: MAX_NAME_LENGTH, maxTagLength: MAX_TAG_NAME_LENGTH };
    const unknownWords = unknownPositionWords.join(t('common.listSeparator'));
    const notes = [
        { color: colors.onSurfaceVariant, text: formatDetails(row, t) },
        ...errors.map((error) => ({ color: colors.error, text: t(`rosterImport.rowMessages.${error}`, limits) })),
        { color: colors.warning, text: duplicate && t(`rosterImport.rowMessages.${duplicate}`, { team: teamName }) },
        { color: colors.warning, text: unknownWords && t('rosterImport.rowMessages.unknownPositions', { words: unknownWords }) },
    ].filter(({ text }) => text);

    return (
        <CardRow
            testID={isInvalid ? 'invalid-row' : 'valid-row'}
            isFirst={false}
            isLast={isLast}
            style={[tableLayout.card, styles.card, isInvalid && { backgroundColor: colors.errorContainer }]}
        >
            <View style={tableLayout.row}>
                <Touchable
                    role="checkbox"
                    aria-label={t('rosterImport.review.selectRow', { row: id + 1 })}
                    aria-checked={isSelected}
                    disabled={isInvalid}
                    onPress={() => dispatch({ type: 'select', ids: [id], isSelected: !isSelected })}
                    style={tableLayout.control}
                >
                    <CheckboxIndicator isOn={isSelected} />
                </Touchable>
                <View style={tableLayout.cells}>
                    {CELLS.map(({ field, errors: cellErrors, inputProps }) => (
                        <TextInput
                            // A recycled input would keep its focus and send typing to another row.
                            key={`${id} ${field}`}
                            {...inputProps}
                            aria-label={t('rosterImport.review.cell', { field: t(`rosterImport.roles.${field}`), row: id + 1 })}
                            placeholder={field === 'name' ? t('rosterImport.roles.name') : undefined}
                            placeholderTextColor={colors.error}
                            autoCorrect={false}
                            returnKeyType="done"
                            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                            value={values[field]}
                            onChangeText={(text) => dispatch({ type: 'edit', id, edits: { [field]: text } })}
                            style={[
                                styles.input,
                                tableLayout[field],
                                field === 'name' ? typefaces.medium : NUMERAL_TYPEFACE,
                                {
                                    color: colors.onSurface,
                                    backgroundColor: colors.surface,
                                    borderColor: errors.some((error) => cellErrors.includes(error))
                                        ? colors.error
                                        : colors.outlineVariant,
                                },
                            ]}
                        />
                    ))}
                </View>
                <IconButton
                    icon="dots-vertical"
                    label={t('rosterImport.review.details', { row: id + 1 })}
                    onPress={() => {
                        Keyboard.dismiss();
                        onOpenDetails(id);
                    }}
                />
            </View>
            {notes.map(({ color, text }) => (
                <Text key={text} variant="bodySmall" style={[styles.note, typefaces.medium, { color }]}>
                    {text}
                </Text>
            ))}
        </CardRow>
    );
});

const styles = StyleSheet.create({
    card: { paddingVertical: 6 },
    input: { height: MIN_TOUCH_SIZE, padding: 0, borderWidth: 1, borderRadius: RADIUS.control, fontSize: 16 },
    note: { marginLeft: MIN_TOUCH_SIZE, marginRight: SPACING.md, marginTop: 2 },
});

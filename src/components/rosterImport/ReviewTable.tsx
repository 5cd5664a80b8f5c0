import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type Dispatch, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Text } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import type { ReviewAction, RowStatus } from '../../domain/roster/review';
import { MAX_ROW_COUNT } from '../../domain/roster/types';
import { COMPACT_FONT_SCALE, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { CardRow, CheckboxIndicator, Touchable } from '../common';
import { RowCounts } from './ReviewSummary';
import { ReviewTableFooter } from './ReviewTableFooter';
import { ReviewTableRow } from './ReviewTableRow';
import { tableLayout } from './tableLayout';

// Room for the message below the focused cell.
const KEYBOARD_CLEARANCE = 36;
const FIELDS = ['jerseyNumber', 'name', 'positions'] as const;

interface ReviewTableProps {
    statuses: RowStatus[];
    skippedLines: string[];
    teamName: string | undefined;
    dispatch: Dispatch<ReviewAction>;
    onOpenDetails: (id: number) => void;
    /** Scrolls away with the table. */
    children: ReactNode;
}

function renderScrollView(props: ScrollViewProps): ReactElement {
    return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_CLEARANCE} />;
}

function ColumnHeaders({ statuses, dispatch }: Pick<ReviewTableProps, 'statuses' | 'dispatch'>): ReactElement {
    const { t } = useTranslation();
    const { colors, typefaces } = useAppTheme();
    const validStatuses = statuses.filter(({ row }) => row.errors.length === 0);
    const isAllSelected = validStatuses.length > 0 && validStatuses.every(({ isSelected }) => isSelected);
    return (
        <CardRow isFirst isLast={false} style={[tableLayout.card, tableLayout.row]}>
            <Touchable
                role="checkbox"
                aria-label={t('rosterImport.review.selectAll')}
                aria-checked={isAllSelected}
                onPress={() => dispatch({ type: 'select', ids: statuses.map(({ row }) => row.id), isSelected: !isAllSelected })}
                style={tableLayout.control}
            >
                <CheckboxIndicator isOn={isAllSelected} />
            </Touchable>
            <View style={tableLayout.cells}>
                {FIELDS.map((field) => (
                    <Text
                        key={field}
                        numberOfLines={1}
                        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                        style={[styles.columnHeader, tableLayout[field], typefaces.caption, { color: colors.onSurfaceVariant }]}
                    >
                        {t(`rosterImport.review.headers.${field}`)}
                    </Text>
                ))}
            </View>
            <View style={tableLayout.control} />
        </CardRow>
    );
}

export function ReviewTable({
    statuses,
    skippedLines,
    teamName,
    dispatch,
    onOpenDetails,
    children,
}: ReviewTableProps): ReactElement {
    const isMotionReduced = useReducedMotion();
    const listRef = useRef<FlashListRef<RowStatus>>(null);
    return (
        <FlashList
            ref={listRef}
            data={statuses}
            keyExtractor={({ row }) => String(row.id)}
            renderItem={({ item, index }) => (
                <ReviewTableRow
                    {...item}
                    teamName={teamName}
                    isLast={index === statuses.length - 1}
                    dispatch={dispatch}
                    onOpenDetails={onOpenDetails}
                />
            )}
            ListHeaderComponent={
                <>
                    {children}
                    <RowCounts
                        statuses={statuses}
                        onShowRow={(index) => listRef.current?.scrollToIndex({ index, animated: !isMotionReduced })}
                    />
                    <ColumnHeaders statuses={statuses} dispatch={dispatch} />
                </>
            }
            ListFooterComponent={
                <ReviewTableFooter
                    skippedLines={skippedLines}
                    isFull={statuses.length >= MAX_ROW_COUNT}
                    onAppendRow={(skippedLineIndex) => dispatch({ type: 'appendRow', skippedLineIndex })}
                />
            }
            renderScrollComponent={renderScrollView}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            testID="review-table"
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
    columnHeader: { fontSize: 14, letterSpacing: 1, textTransform: 'uppercase' },
});

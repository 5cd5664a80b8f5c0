import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { changeColumnRole } from '../../domain/roster/columnRoles';
import { COLUMN_ROLES, type ColumnRole, type RosterTable } from '../../domain/roster/types';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Button, Chip, ChipGroup, Icon, ListRow, Sheet, StatusBadge } from '../common';

const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 20;

interface ColumnsSheetProps {
    table: RosterTable;
    onChange: (roles: ColumnRole[]) => void;
    onDismiss: () => void;
}

function getSamples({ records }: RosterTable, columnIndex: number): string[] {
    return records
        .filter(({ cells }) => cells[columnIndex])
        .slice(0, SAMPLE_COUNT)
        .map(({ cells }) => cells[columnIndex].slice(0, MAX_SAMPLE_LENGTH));
}

/** Lists each column that has values, with the field that it fills. */
export function ColumnsSheet({ table, onChange, onDismiss }: ColumnsSheetProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const [openIndex, setOpenIndex] = useState<number | null>(null);
    const columns = table.roles
        .map((role, index) => ({ role, index, samples: getSamples(table, index) }))
        .filter(({ samples }) => samples.length > 0);

    return (
        <Sheet
            title={t('rosterImport.columns.title')}
            subtitle={t('rosterImport.columns.subtitle')}
            onDismiss={onDismiss}
            footer={<Button label={t('common.done')} onPress={onDismiss} style={styles.button} />}
        >
            {columns.map(({ role, index, samples }) => (
                <View key={index} style={[styles.column, { borderColor: colors.outlineVariant }]}>
                    <ListRow
                        title={table.headers[index] || t('rosterImport.columns.unnamed', { column: index + 1 })}
                        description={samples.join(' · ')}
                        aria-expanded={index === openIndex}
                        onPress={() => setOpenIndex(index === openIndex ? null : index)}
                        trailing={
                            <View style={styles.role}>
                                {role === 'ignored' ? (
                                    <Text variant="labelSmall" style={{ color: colors.onSurfaceVariant }}>
                                        {t('rosterImport.roles.ignored')}
                                    </Text>
                                ) : (
                                    <StatusBadge tone="neutral" label={t(`rosterImport.roles.${role}`)} />
                                )}
                                <Icon name={index === openIndex ? 'chevron-up' : 'chevron-down'} color={colors.onSurfaceVariant} />
                            </View>
                        }
                    />
                    {index === openIndex && (
                        <ChipGroup>
                            {COLUMN_ROLES.map((option) => (
                                <Chip
                                    key={option}
                                    role="radio"
                                    label={t(`rosterImport.roles.${option}`)}
                                    isSelected={option === role}
                                    onPress={() => {
                                        onChange(changeColumnRole(table.roles, index, option));
                                        setOpenIndex(null);
                                    }}
                                />
                            ))}
                        </ChipGroup>
                    )}
                </View>
            ))}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    column: { borderTopWidth: 1 },
    role: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    button: { flex: 1 },
});

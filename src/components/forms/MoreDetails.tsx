import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { MIN_TOUCH_SIZE, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Icon, Touchable } from '../common';

interface MoreDetailsProps {
    isInitiallyExpanded: boolean;
    /** Expands the section, so that the message of an invalid field is never hidden. */
    hasError: boolean;
    children: ReactNode;
}

/** The collapsible optional fields of a form. */
export function MoreDetails({ isInitiallyExpanded, hasError, children }: MoreDetailsProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
    if (hasError && !isExpanded) {
        setIsExpanded(true);
    }

    return (
        <>
            <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
                <Text variant="labelLarge" style={{ color: colors.primary }}>
                    {t('lineups.form.moreDetails')}
                </Text>
                <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.primary} />
            </Touchable>
            {isExpanded && children}
        </>
    );
}

const styles = StyleSheet.create({
    toggle: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

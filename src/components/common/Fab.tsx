import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BRAND_COLORS } from '../../styles/colors';
import { SPACING } from '../../styles/metrics';
import { Button, type ButtonProps } from './Button';

/** The floating main action of a list. The list needs `FAB_CLEARANCE` of bottom padding. */
export function Fab(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
    return <Button {...props} icon="plus" variant="accent" style={styles.fab} />;
}

const styles = StyleSheet.create({
    fab: {
        position: 'absolute',
        right: SPACING.lg,
        bottom: SPACING.lg,
        minHeight: 56,
        paddingRight: 20,
        borderRadius: 16,
        boxShadow: `0 3px 8px ${BRAND_COLORS.shadow}`,
    },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscapeTablet } from '../../hooks/useIsTablet';
import { SPACING } from '../../styles/metrics';
import { BottomBar, Screen } from '../common';

const SIDE_PANEL_WIDTH = 360;

interface SharePrintLayoutProps {
    title: string;
    subtitle: string;
    picker: ReactNode;
    preview: ReactNode;
    options: ReactNode;
    actions: ReactNode;
    /** Blocks touches on everything but `actions`. */
    isInert: boolean;
}

/** Stacks the parts, except on a tablet in landscape, where the preview takes the full height beside the controls. */
export function SharePrintLayout({
    title,
    subtitle,
    picker,
    preview,
    options,
    actions,
    isInert,
}: SharePrintLayoutProps): ReactElement {
    const insets = useSafeAreaInsets();
    const isSideBySide = useIsLandscapeTablet();
    const sectionStyle = [styles.section, isInert && styles.inert];

    return (
        <Screen title={title} subtitle={subtitle} leading="close" isFullWidth={isSideBySide}>
            <View style={styles.columns}>
                {isSideBySide && <View style={[sectionStyle, { paddingBottom: insets.bottom + SPACING.md }]}>{preview}</View>}
                <View style={isSideBySide ? styles.sidePanel : styles.fill}>
                    <View style={sectionStyle}>
                        {picker}
                        {!isSideBySide && preview}
                        <View style={styles.options}>{options}</View>
                    </View>
                    <BottomBar>{actions}</BottomBar>
                </View>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    columns: { flex: 1, flexDirection: 'row' },
    fill: { flex: 1 },
    sidePanel: { width: SIDE_PANEL_WIDTH },
    section: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
    inert: { pointerEvents: 'none' },
    options: { gap: SPACING.sm },
});

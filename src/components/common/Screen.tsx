import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BRAND_COLORS } from '../../styles/colors';
import { COMPACT_FONT_SCALE, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { HeaderButton } from './IconButton';
import { goBack } from './navigation';
import { StorageAlert } from './StorageAlert';

interface ScreenProps {
    title: string;
    /** Runs below `actions`, so it has the width of the screen. */
    subtitle?: string;
    /** A tab's screen has `none`, which also gives it the large title. */
    leading?: 'back' | 'close' | 'none';
    /** `HeaderButton` elements. */
    actions?: ReactNode;
    /** Lifts the `MAX_CONTENT_WIDTH` limit on tablets. */
    isFullWidth?: boolean;
    children: ReactNode;
}

/** The navy header and the page below it. The content handles the bottom inset. */
export function Screen({ title, subtitle, leading = 'back', actions, isFullWidth, children }: ScreenProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
    const widthStyle = !isFullWidth && styles.limitedWidth;

    return (
        <View style={[styles.screen, { backgroundColor: colors.background }]}>
            <View style={[styles.header, sideInsets, { paddingTop: insets.top }]}>
                <View style={[styles.headerContent, widthStyle]}>
                    <View style={[styles.titleRow, leading === 'none' && styles.tabTitleRow]}>
                        {leading !== 'none' && (
                            <HeaderButton
                                icon={leading === 'back' ? 'arrow-left' : 'close'}
                                label={t(`common.${leading}`)}
                                onPress={goBack}
                            />
                        )}
                        <Text
                            role="heading"
                            variant={leading === 'none' ? 'headlineMedium' : 'titleLarge'}
                            numberOfLines={1}
                            allowFontScaling={false}
                            style={styles.title}
                        >
                            {title}
                        </Text>
                        {actions}
                    </View>
                    {subtitle ? (
                        <Text
                            variant="bodySmall"
                            numberOfLines={1}
                            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                            style={styles.subtitle}
                        >
                            {subtitle}
                        </Text>
                    ) : null}
                </View>
            </View>
            <View style={[styles.content, sideInsets, widthStyle]}>
                <StorageAlert />
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    header: { backgroundColor: BRAND_COLORS.navy },
    headerContent: { minHeight: 56, justifyContent: 'center' },
    // The subtitle overlaps the empty bottom edge of the buttons, so this row is above it and receives the touches.
    titleRow: { zIndex: 1, flexDirection: 'row', alignItems: 'center' },
    tabTitleRow: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
    title: { flex: 1, color: BRAND_COLORS.white },
    subtitle: {
        marginTop: -10,
        marginBottom: SPACING.xs,
        marginLeft: MIN_TOUCH_SIZE,
        marginRight: SPACING.md,
        color: BRAND_COLORS.onNavyMuted,
    },
    content: { flex: 1 },
    limitedWidth: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});

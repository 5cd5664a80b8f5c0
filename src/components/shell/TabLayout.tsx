import { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { COMPACT_FONT_SCALE, MAX_CONTENT_WIDTH, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Icon, Touchable } from '../common';

const TABS = [
    { routeName: 'index', labelKey: 'common.tabs.lineups', icon: 'clipboard-list-outline' },
    { routeName: 'players', labelKey: 'common.tabs.players', icon: 'account-group-outline' },
    { routeName: 'settings', labelKey: 'common.tabs.settings', icon: 'cog-outline' },
] as const;

// iOS has no trait for `tab` or `tablist`; VoiceOver reads the children of a `tabbar` as tabs. Android throws on that role.
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

type TabBarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

function TabBar({ state, navigation, insets }: TabBarProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <View
            style={[
                styles.bar,
                { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: insets.bottom },
            ]}
        >
            <View collapsable={false} accessibilityRole={TAB_BAR_ROLE} style={styles.tabs}>
                {TABS.map(({ routeName, labelKey, icon }) => {
                    const isSelected = state.routes[state.index].name === routeName;
                    const color = isSelected ? colors.onPrimaryContainer : colors.onSurfaceVariant;
                    return (
                        <Touchable
                            key={routeName}
                            role="tab"
                            aria-selected={isSelected}
                            onPress={() => navigation.navigate(routeName)}
                            style={styles.tab}
                        >
                            <View
                                collapsable={false}
                                style={[styles.indicator, isSelected && { backgroundColor: colors.primaryContainer }]}
                            >
                                <Icon name={icon} color={color} />
                            </View>
                            <Text variant="labelSmall" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={{ color }}>
                                {t(labelKey)}
                            </Text>
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}

export function TabLayout(): ReactElement {
    return (
        <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
            {TABS.map(({ routeName }) => (
                <Tabs.Screen key={routeName} name={routeName} />
            ))}
        </Tabs>
    );
}

const styles = StyleSheet.create({
    bar: { borderTopWidth: 1, alignItems: 'center' },
    tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
    indicator: { width: 60, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
});

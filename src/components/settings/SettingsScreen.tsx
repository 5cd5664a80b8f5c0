import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { formatPosition, INFIELD_POSITIONS } from '../../domain/positions';
import { settingsSchema } from '../../domain/records';
import { LABEL_STYLES, useLabelStyle } from '../../hooks/useLabelStyle';
import { useLanguage } from '../../hooks/useLanguage';
import { selectSettings, updateSettings, useAppDispatch, useAppSelector } from '../../state';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Card, Icon, ListRow, Screen, ToggleRow } from '../common';
import { FormSection } from '../forms';
import { AppIdentity } from './AppIdentity';
import { SegmentedSetting } from './SegmentedSetting';

export function SettingsScreen(): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const dispatch = useAppDispatch();
    const settings = useAppSelector(selectSettings);
    const labelStyle = useLabelStyle();
    const labelStyles = LABEL_STYLES[useLanguage()];
    const chevron = <Icon name="chevron-right" color={colors.onSurfaceVariant} />;

    return (
        <Screen title={t('common.tabs.settings')} leading="none">
            <ScrollView contentContainerStyle={styles.content}>
                <FormSection title={t('settings.appearance')}>
                    <Card>
                        <SegmentedSetting
                            label={t('settings.theme')}
                            options={settingsSchema.shape.theme.options.map((value) => ({
                                value,
                                label: t(`settings.themes.${value}`),
                            }))}
                            value={settings.theme}
                            onChange={(theme) => dispatch(updateSettings({ theme }))}
                        />
                        <Divider />
                        <SegmentedSetting
                            label={t('settings.language')}
                            options={settingsSchema.shape.language.options.map((value) => ({
                                value,
                                label: t(`settings.languages.${value}`),
                            }))}
                            value={settings.language}
                            onChange={(language) => dispatch(updateSettings({ language }))}
                        />
                    </Card>
                </FormSection>
                <FormSection title={t('settings.defaults')}>
                    <Card>
                        <ToggleRow
                            title={t('settings.defaultDh')}
                            description={t('settings.defaultDhDescription')}
                            isOn={settings.defaultDh}
                            onChange={(defaultDh) => dispatch(updateSettings({ defaultDh }))}
                        />
                        <Divider />
                        <SegmentedSetting
                            label={t('settings.labelStyle')}
                            description={INFIELD_POSITIONS.map((position) => formatPosition(position, labelStyle)).join(' · ')}
                            options={labelStyles.map((value) => ({ value, label: t(`settings.labelStyles.${value}`) }))}
                            value={labelStyle}
                            onChange={(value) => dispatch(updateSettings({ labelStyle: value }))}
                        />
                    </Card>
                </FormSection>
                <FormSection title={t('settings.data')}>
                    <Card>
                        <ListRow
                            icon="tag-multiple-outline"
                            title={t('teams.title')}
                            description={t('settings.teamsDescription')}
                            trailing={chevron}
                            onPress={() => router.navigate('/teams')}
                        />
                        <Divider />
                        <ListRow
                            icon="content-save-outline"
                            title={t('settings.backup')}
                            description={t('settings.backupDescription')}
                            trailing={chevron}
                            onPress={() => router.navigate('/backup')}
                        />
                    </Card>
                </FormSection>
                <AppIdentity />
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});

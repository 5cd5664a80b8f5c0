import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import appConfig from '../../../app.json';
import { SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';

export function AppIdentity(): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <View style={styles.identity}>
            <Image aria-hidden source={require('../../../assets/logo.png')} style={styles.logo} />
            <Text variant="titleLarge">{t('common.appName')}</Text>
            <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                {t('settings.version', { version: appConfig.expo.version })}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    identity: { alignItems: 'center', paddingTop: SPACING.md, paddingBottom: SPACING.xl },
    logo: { width: 64, height: 64, marginBottom: SPACING.sm },
});

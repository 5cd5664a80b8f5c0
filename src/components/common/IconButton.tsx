import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BRAND_COLORS } from '../../styles/colors';
import { MIN_TOUCH_SIZE } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress: () => void;
    color?: string;
    disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, disabled }: IconButtonProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
            <Icon name={icon} color={color ?? colors.onSurfaceVariant} />
        </Touchable>
    );
}

export function HeaderButton(props: Omit<IconButtonProps, 'color'>): ReactElement {
    return <IconButton {...props} color={BRAND_COLORS.white} />;
}

const styles = StyleSheet.create({
    button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});

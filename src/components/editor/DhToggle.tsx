import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { setDhMode } from '../../domain/lineup';
import { MIN_TOUCH_SIZE } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Numeral, SwitchIndicator, Touchable } from '../common';
import type { EditorContext } from './editorContext';

export function DhToggle({ editor: { lineup, applyEdit } }: { editor: EditorContext }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const confirmation = lineup.dhMode ? { title: t('editor.dhOffTitle'), confirmLabel: t('editor.dhOffConfirm') } : undefined;
    return (
        <Touchable
            role="switch"
            aria-label={t('editor.dh')}
            aria-checked={lineup.dhMode}
            disabled={lineup.battingFormat === 'everyone'}
            onPress={() => applyEdit(setDhMode(!lineup.dhMode), confirmation)}
            style={styles.toggle}
        >
            <Numeral size={17} color={colors.onSurface}>
                DH
            </Numeral>
            <SwitchIndicator isOn={lineup.dhMode} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    toggle: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
});

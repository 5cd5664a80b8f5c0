import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmContext, type Confirmation } from '../../hooks/useConfirm';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Button, DialogTitle } from '../common';

const MAX_DIALOG_WIDTH = 420;

interface OpenConfirmation extends Confirmation {
    resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const window = useWindowDimensions();
    const insets = useSafeAreaInsets();
    // On iOS, Paper applies `width` and the maximum sizes to different nested views, so percentages would not limit the dialog.
    const dialogSize = {
        width: Math.min(window.width - 2 * SPACING.xl, MAX_DIALOG_WIDTH),
        maxHeight: window.height - insets.top - insets.bottom - 2 * SPACING.xl,
    };
    const [confirmation, setConfirmation] = useState<OpenConfirmation | null>(null);

    const requestConfirmation = useCallback((request: Confirmation) => {
        // The dialog does not avoid the keyboard.
        Keyboard.dismiss();
        return new Promise<boolean>((resolve) => setConfirmation({ ...request, resolve }));
    }, []);

    function closeDialog(isConfirmed: boolean): void {
        confirmation?.resolve(isConfirmed);
        setConfirmation(null);
    }

    return (
        <ConfirmContext value={requestConfirmation}>
            <View
                collapsable={false}
                importantForAccessibility={confirmation ? 'no-hide-descendants' : 'auto'}
                style={styles.screens}
            >
                {children}
            </View>
            {confirmation && (
                <Modal
                    visible
                    onDismiss={() => closeDialog(false)}
                    overlayAccessibilityLabel={t('common.close')}
                    style={styles.modal}
                    contentContainerStyle={[styles.dialog, dialogSize, { backgroundColor: colors.surface }]}
                >
                    <View role="alertdialog" aria-label={confirmation.title} style={styles.body}>
                        <ScrollView contentContainerStyle={styles.content}>
                            <DialogTitle>{confirmation.title}</DialogTitle>
                            {confirmation.message ? (
                                <Text variant="bodyLarge" style={{ color: colors.onSurfaceVariant }}>
                                    {confirmation.message}
                                </Text>
                            ) : null}
                            {confirmation.content}
                        </ScrollView>
                        <View style={styles.actions}>
                            <Button
                                variant="text"
                                label={confirmation.cancelLabel ?? t('common.cancel')}
                                onPress={() => closeDialog(false)}
                            />
                            <Button
                                variant={confirmation.isDestructive ? 'destructive' : 'filled'}
                                label={confirmation.confirmLabel}
                                onPress={() => closeDialog(true)}
                            />
                        </View>
                    </View>
                </Modal>
            )}
        </ConfirmContext>
    );
}

const styles = StyleSheet.create({
    screens: { flex: 1 },
    modal: { alignItems: 'center' },
    dialog: { borderRadius: RADIUS.sheet },
    body: { flexShrink: 1 },
    content: { padding: SPACING.xl, paddingBottom: SPACING.sm, gap: SPACING.md },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.xs, padding: SPACING.lg },
});

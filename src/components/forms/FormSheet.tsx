import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDiscardConfirmation } from '../../hooks/useDiscardGuard';
import { SPACING } from '../../styles/metrics';
import { Button, Sheet } from '../common';

interface FormSheetProps {
    title: string;
    subtitle?: string;
    submitLabel: string;
    isDirty: boolean;
    onSubmit: () => void;
    onDismiss: () => void;
    children: ReactNode;
}

/** A sheet with a submit button. While `isDirty` is true, dismissing it needs a confirmation. */
export function FormSheet({ submitLabel, isDirty, onSubmit, onDismiss, children, ...titles }: FormSheetProps): ReactElement {
    const confirmDiscard = useDiscardConfirmation();

    async function requestDismissal(): Promise<void> {
        if (!isDirty || (await confirmDiscard())) {
            onDismiss();
        }
    }

    return (
        <Sheet
            {...titles}
            onDismiss={requestDismissal}
            footer={<Button label={submitLabel} onPress={() => onSubmit()} style={styles.submitButton} />}
        >
            <View style={styles.fields}>{children}</View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    fields: { gap: SPACING.md },
    submitButton: { flex: 1 },
});

import { createContext, useContext, type ReactNode } from 'react';

export interface Confirmation {
    title: string;
    message?: string;
    /** Shown below `message`. */
    content?: ReactNode;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<RequestConfirmation>(() => {
    throw new Error('useConfirm was called outside ConfirmProvider');
});

/** Returns a function that opens the app's one dialog and resolves to true when the user confirms. */
export function useConfirm(): RequestConfirmation {
    return useContext(ConfirmContext);
}

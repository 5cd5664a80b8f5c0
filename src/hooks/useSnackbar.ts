import { createContext, useContext } from 'react';

export interface SnackbarAction {
    label: string;
    onPress: () => void;
}

type ShowSnackbar = (message: string, action?: SnackbarAction) => void;

export const SnackbarContext = createContext<ShowSnackbar>(() => {
    throw new Error('useSnackbar was called outside SnackbarProvider');
});

/** Returns a function that shows a message in the app's one snackbar, replacing the previous message. */
export function useSnackbar(): ShowSnackbar {
    return useContext(SnackbarContext);
}

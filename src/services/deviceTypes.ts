export interface Haptics {
    playTick: () => void;
    playWarning: () => void;
}

export interface ScreenLock {
    /** Keeps the screen on until the returned function is called. */
    keepAwake: () => () => void;
}

/** The picker is open while it is mounted. */
export interface DatePickerProps {
    value: Date;
    onSelect: (date: Date) => void;
    /** Called when a dialog closes, after any `onSelect`. An inline calendar stays open and never calls it. */
    onDismiss: () => void;
}

export interface PickedFile {
    name: string;
    byteCount: number;
    readBytes: () => Promise<Uint8Array>;
}

export interface FilePicker {
    /** Resolves to null when the user cancels. */
    pickFile: () => Promise<PickedFile | null>;
}

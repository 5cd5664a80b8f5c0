import { createContext, useContext, type ComponentType } from 'react';
import type { HostInstance } from 'react-native';

import type { KeyValueStorage } from '../state';
import type { Camera, TextRecognizer } from './cameraTypes';
import type { DatePickerProps, FilePicker, Haptics, ScreenLock } from './deviceTypes';
import type { FileSharing, Printer, ViewCapture } from './outputTypes';
import type { ShareApi } from './shareApiTypes';

/** Every capability that needs a phone. The entry point supplies the implementations. */
export interface Adapters {
    storage: KeyValueStorage;
    generateId: () => string;
    copyText: (text: string) => Promise<void>;
    /** Moves the focus of VoiceOver or TalkBack to `view`. */
    focusScreenReader: (view: HostInstance) => void;
    haptics: Haptics;
    screenLock: ScreenLock;
    DatePicker: ComponentType<DatePickerProps>;
    filePicker: FilePicker;
    fileSharing: FileSharing;
    printer: Printer;
    viewCapture: ViewCapture;
    camera: Camera;
    textRecognizer: TextRecognizer;
    shareApi: ShareApi;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
    const adapters = useContext(AdaptersContext);
    if (adapters === null) {
        throw new Error('useAdapters was called outside AdaptersContext');
    }
    return adapters;
}

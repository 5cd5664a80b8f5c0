import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters } from '../../src/services/adapters';
import { createShareApi } from '../../src/services/api/shareApi';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { filePicker } from './filePicker';
import { fileSharing } from './fileSharing';
import { printer } from './printer';
import { textRecognizer } from './textRecognizer';
import { viewCapture } from './viewCapture';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;

export const browserAdapters: Adapters = {
    // In a browser, AsyncStorage is backed by localStorage.
    storage: AsyncStorage,
    // `crypto.randomUUID` is missing on plain HTTP from another host.
    generateId: () => crypto.getRandomValues(new BigUint64Array(2)).reduce((id, part) => id + part.toString(16), ''),
    copyText: (text) => navigator.clipboard.writeText(text),
    focusScreenReader: () => undefined,
    haptics: { playTick: () => undefined, playWarning: () => undefined },
    screenLock: { keepAwake: () => () => undefined },
    DatePicker,
    filePicker,
    fileSharing,
    printer,
    viewCapture,
    camera,
    textRecognizer,
    shareApi: createShareApi(apiUrl),
};

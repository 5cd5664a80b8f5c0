import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Adapters } from '../adapters';
import { createShareApi } from '../api/shareApi';
import { getApiUrl } from './apiUrl';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { copyText, filePicker, focusScreenReader, haptics, screenLock } from './device';
import { fileSharing } from './fileSharing';
import { printer } from './printer';
import { textRecognizer } from './textRecognizer';
import { viewCapture } from './viewCapture';

export const nativeAdapters: Adapters = {
    storage: AsyncStorage,
    generateId: randomUUID,
    copyText,
    focusScreenReader,
    haptics,
    screenLock,
    DatePicker,
    filePicker,
    fileSharing,
    printer,
    viewCapture,
    camera,
    textRecognizer,
    shareApi: createShareApi(getApiUrl()),
};

import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
    AndroidHaptics,
    impactAsync,
    ImpactFeedbackStyle,
    notificationAsync,
    NotificationFeedbackType,
    performAndroidHapticsAsync,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Platform, type HostInstance } from 'react-native';

import type { FilePicker, Haptics, ScreenLock } from '../deviceTypes';

const KEEP_AWAKE_TAG = 'game';

/** Android rejects these calls without a current activity, and the app works the same without their effect. */
function ignoreRejection(promise: Promise<void>): void {
    promise.catch(() => undefined);
}

export async function copyText(text: string): Promise<void> {
    await setStringAsync(text);
}

export function focusScreenReader(view: HostInstance): void {
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

// Unlike `impactAsync`, these follow the system's touch feedback setting and need no permission. Both exist from Android 7.
const androidHaptics: Haptics = {
    playTick: () => ignoreRejection(performAndroidHapticsAsync(AndroidHaptics.Context_Click)),
    playWarning: () => ignoreRejection(performAndroidHapticsAsync(AndroidHaptics.Long_Press)),
};

const iosHaptics: Haptics = {
    playTick: () => ignoreRejection(impactAsync(ImpactFeedbackStyle.Light)),
    playWarning: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Warning)),
};

export const haptics = Platform.OS === 'android' ? androidHaptics : iosHaptics;

export const screenLock: ScreenLock = {
    keepAwake: () => {
        ignoreRejection(activateKeepAwakeAsync(KEEP_AWAKE_TAG));
        return () => ignoreRejection(deactivateKeepAwake(KEEP_AWAKE_TAG));
    },
};

export const filePicker: FilePicker = {
    pickFile: async () => {
        // Android providers label CSV and JSON files inconsistently, so a narrower `type` would gray out valid files.
        const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
        if (result.canceled) {
            return null;
        }
        const [{ name, uri }] = result.assets;
        const file = new File(uri);
        return { name, byteCount: file.size, readBytes: () => file.bytes() };
    },
};

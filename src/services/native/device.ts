import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { FilePicker, Haptics, ScreenLock } from '../deviceTypes';

const KEEP_AWAKE_TAG = 'game';

/** Android rejects these calls without a vibrator or a current activity, and the app works the same without their effect. */
function ignoreRejection(promise: Promise<void>): void {
    promise.catch(() => undefined);
}

export async function copyText(text: string): Promise<void> {
    await setStringAsync(text);
}

export const haptics: Haptics = {
    playTick: () => ignoreRejection(impactAsync(ImpactFeedbackStyle.Light)),
    playWarning: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Warning)),
};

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

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` when it appears or changes. VoiceOver and TalkBack do not announce a view because of its `alert` role. */
export function useAnnouncement(message: string | undefined): void {
    useEffect(() => {
        if (message) {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);
}

import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { haptics } from '../device';

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(async () => undefined),
    performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

it('does not call impactAsync on Android, where it needs the VIBRATE permission', () => {
    haptics.playTick();

    expect(impactAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
    expect(performAndroidHapticsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

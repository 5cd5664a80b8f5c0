import 'expo-router/testing-library';
import 'react-native-gesture-handler/jestSetup';

import { Dimensions, ScrollView } from 'react-native';

// The router's testing library installs Reanimated's mock, whose shared values do not survive a render. Reanimated itself runs in Jest.
jest.dontMock('react-native-reanimated');

// Reanimated warns about a scroll view that has no native tag.
jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);

// The preset's default window is as large as a tablet's.
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

// FlashList's own Jest setup is broken in 2.0.2, and the list renders no row without these measurements.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// Where `Buffer` exists, @exodus/bytes takes Expo's UTF-8-only TextDecoder for Node's and fails to load. A phone has no `Buffer`.
jest.mock('@exodus/bytes/encoding.js', () => {
    const { Buffer } = globalThis;
    Object.assign(globalThis, { Buffer: undefined });
    try {
        return jest.requireActual('@exodus/bytes/encoding.js');
    } finally {
        Object.assign(globalThis, { Buffer });
    }
});

import { randomUUID } from 'node:crypto';

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Adapters } from '../../src/services/adapters';
import type { DatePickerProps } from '../../src/services/deviceTypes';
import { FakeAsyncStorage } from './asyncStorage';
import { createFakeCamera } from './camera';
import { createFakePrinter } from './printer';
import { createFakeShareApi } from './shareApi';
import { createFakeTextRecognizer } from './textRecognizer';
import { createFakeViewCapture } from './viewCapture';

/** A test chooses a date with `fireEvent(screen.getByTestId('date-picker'), 'select', date)`. */
function FakeDatePicker(props: DatePickerProps): ReactElement {
    return <View testID="date-picker" {...props} />;
}

export function createFakeAdapters() {
    return {
        storage: new FakeAsyncStorage(),
        generateId: (): string => randomUUID(),
        copyText: jest.fn(async (_text: string) => undefined),
        focusScreenReader: jest.fn(),
        haptics: { playTick: jest.fn(), playWarning: jest.fn() },
        screenLock: { keepAwake: jest.fn((): (() => void) => jest.fn()) },
        DatePicker: FakeDatePicker,
        filePicker: { pickFile: jest.fn<ReturnType<Adapters['filePicker']['pickFile']>, []>(async () => null) },
        fileSharing: {
            writeTextFile: jest.fn(async (fileName: string, _text: string) => `file:///cache/${fileName}`),
            shareFile: jest.fn<Promise<void>, Parameters<Adapters['fileSharing']['shareFile']>>(async () => undefined),
            shareText: jest.fn(async (_text: string) => undefined),
        },
        printer: createFakePrinter(),
        viewCapture: createFakeViewCapture(),
        camera: createFakeCamera(),
        textRecognizer: createFakeTextRecognizer(),
        shareApi: createFakeShareApi(),
    } satisfies Adapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { flushUpdates, pressButton } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

async function openNewLineupSheet() {
    await renderApp();
    await pressButton('New lineup');
}

/** Opens the keyboard for a 56-point input at `inputTop`, with 200 points left for the sheet's content. */
function showKeyboard(inputTop: number) {
    const input = { measureLayout: (_host: unknown, onSuccess: (...frame: number[]) => void) => onSuccess(0, inputTop, 300, 56) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as never);
    jest.spyOn(ScrollView.prototype, 'getNativeScrollRef').mockReturnValue({} as never);
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
    fireEvent(screen.getByText('More details'), 'layout', { nativeEvent: { layout: { height: 200 } } });
    act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
    return scrollTo;
}

it('is hidden while another screen covers its own', async () => {
    await openNewLineupSheet();

    act(() => router.navigate('/backup'));
    await flushUpdates();

    expect(screen.queryByText('More details')).not.toBeOnTheScreen();
});

it('scrolls to a focused field that the keyboard covers', async () => {
    await openNewLineupSheet();

    expect(showKeyboard(300)).toHaveBeenCalledWith({ y: 188, animated: true });
});

it('does not scroll when the focused field is visible', async () => {
    await openNewLineupSheet();

    expect(showKeyboard(40)).not.toHaveBeenCalled();
});

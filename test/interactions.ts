import { act, fireEvent, screen } from '@testing-library/react-native';

/** Settles pending promises and the timers that are due within `durationMs`. */
export async function flushUpdates(durationMs = 50): Promise<void> {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
    fireEvent.press(screen.getByRole(role, { name }));
    await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
    return pressControl('button', name);
}

/** Presses the button twice before React renders, as a double tap does while the JavaScript thread is busy. */
export async function doubleTapButton(name: string | RegExp): Promise<void> {
    const button = screen.getByRole('button', { name });
    act(() => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
    await flushUpdates();
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await flushUpdates();
}

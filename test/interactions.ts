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

export async function typeText(label: string | RegExp, text: string): Promise<void> {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await flushUpdates();
}

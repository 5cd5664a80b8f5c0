import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
    width: number;
    height: number;
}

/** Returns a view's size, which is null before its first layout, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
    const [size, setSize] = useState<Size | null>(null);
    const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
        setSize({ width: layout.width, height: layout.height });
    }, []);
    return [size, handleLayout];
}

import { useWindowDimensions } from 'react-native';

import { MIN_TABLET_SIZE } from '../styles/metrics';

export function useIsTablet(): boolean {
    const { width, height } = useWindowDimensions();
    return Math.min(width, height) >= MIN_TABLET_SIZE;
}

export function useIsLandscapeTablet(): boolean {
    const { width, height } = useWindowDimensions();
    return useIsTablet() && width > height;
}

import Constants from 'expo-constants';

const DEFAULT_API_PORT = '8000';

/** A phone's `localhost` is the phone itself, so the development server's host is taken from Metro's `host:port`. */
function getDevelopmentApiUrl(): string | undefined {
    const hostUri = Constants.expoConfig?.hostUri;
    return hostUri && `http://${hostUri.replace(/:\d+$/, '')}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}

/** Returns undefined in a release build that was made without `EXPO_PUBLIC_API_URL`. */
export function getApiUrl(): string | undefined {
    return process.env.EXPO_PUBLIC_API_URL || (__DEV__ ? getDevelopmentApiUrl() : undefined);
}

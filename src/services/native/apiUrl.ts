export function getApiUrl(): string | undefined {
    return process.env.EXPO_PUBLIC_API_URL;
}

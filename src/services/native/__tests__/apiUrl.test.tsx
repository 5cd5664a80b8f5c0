import { getApiUrl } from '../apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.0.2.10:8081' } }));

afterEach(() => {
    delete process.env.EXPO_PUBLIC_API_URL;
    delete process.env.EXPO_PUBLIC_API_PORT;
    Object.assign(globalThis, { __DEV__: true });
});

it('uses the host of Metro in development', () => {
    process.env.EXPO_PUBLIC_API_PORT = '8005';

    expect(getApiUrl()).toBe('http://192.0.2.10:8005');
});

it('prefers EXPO_PUBLIC_API_URL', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://shares.example.com';

    expect(getApiUrl()).toBe('https://shares.example.com');
});

it('has no default in a release build', () => {
    Object.assign(globalThis, { __DEV__: false });

    expect(getApiUrl()).toBeUndefined();
});

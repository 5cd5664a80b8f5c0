import { router } from 'expo-router';

/** Goes to the previous screen, or to the lineups when a link opened this screen directly. */
export function goBack(): void {
    if (router.canGoBack()) {
        router.back();
    } else {
        router.replace('/');
    }
}

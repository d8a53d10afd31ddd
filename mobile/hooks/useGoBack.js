import { useRouter } from 'expo-router';

/** Goes back, or to `fallback` from a screen that was opened by a link and has nothing behind it. */
export default function useGoBack(fallback = '/') {
    const router = useRouter();
    return () => (router.canGoBack() ? router.back() : router.replace(fallback));
}

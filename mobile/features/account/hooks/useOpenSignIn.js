import { useGlobalSearchParams, usePathname, useRouter, useSegments } from 'expo-router';
import { signInHref } from '../utils/signInLinks';

/** Returns a function that opens Sign-in over the current screen, which it comes back to. */
export default function useOpenSignIn() {
    const router = useRouter();
    const pathname = usePathname();
    const segments = useSegments();
    const query = Object.entries(useGlobalSearchParams()).filter(([name]) => !segments.includes(`[${name}]`));
    return () => router.push(signInHref(query.length > 0 ? `${pathname}?${new URLSearchParams(query)}` : pathname));
}

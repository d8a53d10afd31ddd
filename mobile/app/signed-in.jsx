import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback } from 'react';
import useRuntime from '../hooks/useRuntime';

/** Where the browser's return link lands. It hands the code over, and Sign-in shows how that goes. */
export default function SignedInRoute() {
    const { code, state } = useLocalSearchParams();
    const { account, signIn } = useRuntime();
    const router = useRouter();

    useFocusEffect(
        useCallback(() => {
            if (!account.session) {
                signIn.finish({ code, state });
                router.dismissTo('/sign-in');
            } else if (router.canGoBack()) {
                router.back();
            } else {
                router.replace('/');
            }
        }, [account, code, router, signIn, state]),
    );

    return null;
}

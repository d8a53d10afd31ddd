import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../constants/layout';

/** The height that the floating tab bar covers, on the screens that lie under it. */
export const TabBarCoverContext = createContext(0);

/** The padding that lets the end of a list scroll clear of the home bar and the tab bar. */
export default function useBottomClearance() {
    return useSafeAreaInsets().bottom + useContext(TabBarCoverContext) + GUTTER;
}

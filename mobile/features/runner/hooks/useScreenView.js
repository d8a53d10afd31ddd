import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { topBarHeightAt } from '../components/TopBar';
import { needsList } from '../utils/fitScreen';
import useSize from './useSize';

/**
 * Whether a screen is shown fitted or as a list. `space` includes the room that banners take, so that one coming or
 * going never swaps the view under a finger.
 *
 * Choosing the list holds for every screen. Choosing the fitted view of a screen that is too small holds for that one.
 */
export default function useScreenView(screen) {
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const [space, handleLayout] = useSize({
        width: width - insets.left - insets.right,
        height: height - insets.top - insets.bottom - topBarHeightAt(width),
    });
    const [choice, setChoice] = useState({ isList: false, screenId: null });
    const isList = choice.isList || (choice.screenId !== screen.id && needsList(screen, space));

    function switchView() {
        selectionAsync();
        setChoice({ isList: !isList, screenId: screen.id });
    }

    return { space, isList, handleLayout, switchView };
}

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

function wayInText({ name, ...wayIn }) {
    return JSON.stringify(wayIn);
}

/** Keeps a test's result for as long as the form holds what was tested. Returns `{ testResult, runTest(test) }`. */
export default function useTestResult({ control, getValues }) {
    const [latest, setLatest] = useState(null);
    const wayIn = wayInText(useWatch({ control }));

    async function runTest(test) {
        const tested = wayInText(getValues());
        Keyboard.dismiss();
        setLatest(null);
        const result = await test();
        setLatest({ tested, result });
        notificationAsync(result.error ? NotificationFeedbackType.Error : NotificationFeedbackType.Success);
        return result;
    }

    return { testResult: latest?.tested === wayIn ? latest.result : null, runTest };
}

import App from '@lineside/mobile/App';
import { COLORS } from '@lineside/mobile/constants/colors';
import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { preparePreview } from './preparePreview';
import PushBanner from './PushBanner';

export default function Preview() {
    const [{ services, push }, setPrepared] = useState({});
    const [error, setError] = useState(null);

    useEffect(() => {
        preparePreview().then(setPrepared, setError);
    }, []);

    return (
        <View style={styles.window}>
            {services && <App services={services} />}
            {push?.streamUrl && <PushBanner streamUrl={push.streamUrl} onTap={push.tap} />}
            {error && (
                <Text style={styles.error}>
                    The preview could not start: {error.message}. It needs `npm run dev`, and works in one tab at a
                    time.
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    window: { flex: 1, backgroundColor: COLORS.background },
    error: { margin: 'auto', padding: 24, maxWidth: 420, fontSize: 16, lineHeight: 24, color: COLORS.text },
});

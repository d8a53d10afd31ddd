import { useEffect, useState } from 'react';
import { Image, Pressable, StyleSheet, Text, View } from 'react-native';
import { previewNotifications } from './previewNotifications';

const ICON = require('@lineside/mobile/assets/icon.png');

const SHOWN_MS = 15000;

/** Stands in for the system's notification banner, so it does not look like the app. */
export default function PushBanner({ streamUrl, onTap }) {
    const [push, setPush] = useState(null);

    useEffect(() => {
        const stream = new EventSource(streamUrl);
        stream.onmessage = async ({ data }) => {
            const arrived = JSON.parse(data);
            const { token } = await previewNotifications.deviceToken();
            if (arrived.token === token && (await previewNotifications.permission()) === 'granted') {
                setPush(arrived);
            }
        };
        return () => stream.close();
    }, [streamUrl]);

    useEffect(() => {
        const timer = setTimeout(() => setPush(null), SHOWN_MS);
        return () => clearTimeout(timer);
    }, [push]);

    function handlePress() {
        setPush(null);
        onTap(push.data);
    }

    return (
        push && (
            <Pressable role="button" testID="push-banner" style={styles.banner} onPress={handlePress}>
                <Image source={ICON} style={styles.icon} />
                <View style={styles.words}>
                    <Text style={[styles.text, styles.title]}>{push.title}</Text>
                    <Text style={styles.text}>{push.message}</Text>
                </View>
            </Pressable>
        )
    );
}

const styles = StyleSheet.create({
    banner: {
        position: 'absolute',
        top: 8,
        alignSelf: 'center',
        width: '96%',
        maxWidth: 420,
        padding: 14,
        borderRadius: 22,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        backgroundColor: '#F2F2F7',
        boxShadow: '0 8px 28px rgba(0, 0, 0, 0.6)',
    },
    icon: { width: 38, height: 38, borderRadius: 9 },
    words: { flex: 1 },
    text: { fontSize: 15, lineHeight: 20, color: '#1C1C1E' },
    title: { fontWeight: '600' },
});

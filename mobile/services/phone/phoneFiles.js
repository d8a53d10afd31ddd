import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

export const phoneFiles = {
    async pick() {
        // Any type: file providers disagree on what a .lineside.json is, and would grey it out.
        const { canceled, assets } = await DocumentPicker.getDocumentAsync({ type: '*/*' });
        if (canceled) {
            return null;
        }
        const file = new File(assets[0].uri);
        return { name: assets[0].name, sizeBytes: file.size, text: () => file.text() };
    },

    async share({ name, mimeType, text }) {
        // The name may hold a connection's name, which must not become a path.
        const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|%#]/g, '-'));
        file.create({ overwrite: true });
        file.write(text);
        await Sharing.shareAsync(file.uri, { mimeType });
    },
};

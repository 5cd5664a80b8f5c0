import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileSharing } from '../outputTypes';

export const fileSharing: FileSharing = {
    writeTextFile: async (fileName, text) => {
        const file = new File(Paths.cache, fileName);
        file.create({ overwrite: true });
        await file.write(text);
        return file.uri;
    },
    shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
    shareText: async (text) => {
        await Share.share({ message: text });
    },
};

import * as ImagePicker from 'expo-image-picker';
import { Linking, Platform } from 'react-native';

import type { Camera, Photo } from '../cameraTypes';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
    mediaTypes: 'images',
    // On iOS the crop step forces a square.
    allowsEditing: Platform.OS === 'android',
    // Below 1, iOS writes an upright copy of a camera photo. A library photo keeps its rotation, which the row builder deskews.
    quality: 0.9,
};

function getPhoto({ assets }: ImagePicker.ImagePickerResult): Photo | null {
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}

export const camera: Camera = {
    takePhoto: async () => {
        const { granted } = await ImagePicker.requestCameraPermissionsAsync();
        return granted ? (getPhoto(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)) ?? 'cancelled') : 'denied';
    },
    // The system photo picker needs no permission.
    choosePhoto: async () => getPhoto(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)) ?? 'cancelled',
    getPendingPhoto: async () => {
        const result = await ImagePicker.getPendingResultAsync();
        return result && 'assets' in result ? getPhoto(result) : null;
    },
    openSettings: () => Linking.openSettings(),
};

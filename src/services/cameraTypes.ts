import type { RecognizedLine } from '../domain/roster/recognizedRows';

export interface Photo {
    uri: string;
    /** In pixels. */
    width: number;
    height: number;
}

export type PhotoResult = Photo | 'cancelled' | 'denied';

export interface Camera {
    /** Asks for the camera permission first. */
    takePhoto: () => Promise<PhotoResult>;
    choosePhoto: () => Promise<PhotoResult>;
    /** Returns the photo that was taken while Android had closed the app to free memory, once. */
    getPendingPhoto: () => Promise<Photo | null>;
    /** Opens the system settings in which the user can allow the camera. */
    openSettings: () => Promise<void>;
}

export interface TextRecognizer {
    /** False in a build without the native module, such as Expo Go. */
    isAvailable: () => boolean;
    recognizeLines: (photo: Photo) => Promise<RecognizedLine[]>;
}

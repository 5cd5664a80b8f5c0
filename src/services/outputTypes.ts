export interface SharedFile {
    uri: string;
    mimeType: string;
}

export interface FileSharing {
    /** Writes a temporary file and resolves to its URI. */
    writeTextFile: (fileName: string, text: string) => Promise<string>;
    /** Opens the system share sheet. Resolves on cancellation too. */
    shareFile: (file: SharedFile) => Promise<void>;
    shareText: (text: string) => Promise<void>;
}

export interface Printer {}

export interface ViewCapture {}

import { File, Paths } from 'expo-file-system';

/** Gives a generated file the name that its recipient sees, and resolves to its new URI. */
export async function renameTemporaryFile(uri: string, fileName: string): Promise<string> {
    const destination = new File(Paths.cache, fileName);
    await new File(uri).move(destination, { overwrite: true });
    return destination.uri;
}

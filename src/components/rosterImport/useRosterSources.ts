import { useEffect, useEffectEvent, useState } from 'react';

import { preloadDetector } from '../../domain/roster/decodeText';
import { parseRosterLines, parseRosterText } from '../../domain/roster/parseRoster';
import { parseRosterFile } from '../../domain/roster/parseRosterFile';
import { buildRecognizedRows } from '../../domain/roster/recognizedRows';
import { MAX_FILE_BYTES, MAX_ROW_COUNT, type RosterError, type RosterResult, type RosterTable } from '../../domain/roster/types';
import { useRunExclusively } from '../../hooks/useRunExclusively';
import { useAdapters } from '../../services/adapters';
import type { Photo, PhotoResult } from '../../services/cameraTypes';

export type ImportProblem = RosterError | 'unreadable' | 'denied' | 'cancelled' | 'noText' | 'photoFailed' | 'unavailable';

export interface RosterSource {
    table: RosterTable;
    fileName?: string;
    photo?: Photo;
}

interface RosterSources {
    activity: 'reading' | 'recognizing' | null;
    problem: ImportProblem | null;
    clearProblem: () => void;
    chooseFile: () => void;
    takePhoto: () => void;
    choosePhoto: () => void;
    readText: (text: string) => void;
}

/** Null when the user closed the file picker. */
type Outcome = RosterSource | ImportProblem | null;

function getOutcome(result: RosterResult, origin: Omit<RosterSource, 'table'> = {}): Outcome {
    return 'error' in result ? result.error : { table: result.table, ...origin };
}

/** Reads a roster from a file, a photo or text, and calls `onRead` if it fits beside `existingRowCount` rows. */
export function useRosterSources(onRead: (source: RosterSource) => void, existingRowCount = 0): RosterSources {
    const { filePicker, camera, textRecognizer } = useAdapters();
    const [activity, setActivity] = useState<RosterSources['activity']>(null);
    const [problem, setProblem] = useState<ImportProblem | null>(null);
    // The native pickers reject a second call while one is open.
    const runExclusively = useRunExclusively();

    async function readSource(read: () => Promise<Outcome>, failure: ImportProblem): Promise<void> {
        setProblem(null);
        const outcome = await read().catch(() => failure);
        setActivity(null);
        if (outcome === null || typeof outcome === 'string') {
            setProblem(outcome);
        } else if (existingRowCount + outcome.table.records.length > MAX_ROW_COUNT) {
            setProblem('tooManyRows');
        } else {
            onRead(outcome);
        }
    }

    function runSource(read: () => Promise<Outcome>, failure: ImportProblem): void {
        void runExclusively(() => readSource(read, failure));
    }

    async function readFile(): Promise<Outcome> {
        const [file] = await Promise.all([filePicker.pickFile(), preloadDetector()]);
        if (!file || file.byteCount > MAX_FILE_BYTES) {
            return file && 'tooLarge';
        }
        setActivity('reading');
        return getOutcome(parseRosterFile(await file.readBytes()), { fileName: file.name });
    }

    async function readPhoto(getPhoto: () => Promise<PhotoResult>): Promise<Outcome> {
        const photo = textRecognizer.isAvailable() ? await getPhoto() : 'unavailable';
        if (typeof photo === 'string') {
            return photo;
        }
        setActivity('recognizing');
        const outcome = getOutcome(parseRosterLines(buildRecognizedRows(await textRecognizer.recognizeLines(photo))), { photo });
        return outcome === 'empty' ? 'noText' : outcome;
    }

    function runPhotoSource(getPhoto: () => Promise<PhotoResult>): void {
        runSource(() => readPhoto(getPhoto), 'photoFailed');
    }

    const handlePendingPhoto = useEffectEvent((photo: Photo | null) => photo && runPhotoSource(async () => photo));
    useEffect(() => {
        void camera.getPendingPhoto().then((photo) => handlePendingPhoto(photo));
    }, [camera]);

    return {
        activity,
        problem,
        clearProblem: () => setProblem(null),
        chooseFile: () => runSource(readFile, 'unreadable'),
        takePhoto: () => runPhotoSource(camera.takePhoto),
        choosePhoto: () => runPhotoSource(camera.choosePhoto),
        readText: (text) => runSource(async () => getOutcome(parseRosterText(text)), 'empty'),
    };
}

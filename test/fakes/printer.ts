import type { Printer } from '../../src/services/outputTypes';

export function createFakePrinter(): jest.Mocked<Printer> {
    return {
        loadFonts: jest.fn(async () => []),
        createPdf: jest.fn(async ({ fileName }) => `file:///cache/${fileName}`),
        printPdf: jest.fn(async (_pdf) => undefined),
    };
}

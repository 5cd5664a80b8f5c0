import type { Printer } from '../../src/services/outputTypes';

export function createFakePrinter(): jest.Mocked<Printer> {
    return {};
}

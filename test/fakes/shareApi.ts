import { randomInt } from 'node:crypto';

import {
    ShareApiError,
    type CreateShareRequest,
    type CreateShareResponse,
    type GetShareResponse,
    type ShareApi,
} from '../../src/services/shareApiTypes';

const SHARE_LIFETIME_MS = 7 * 86_400_000;
const MAX_CLAIM_COUNT = 5;
const MAX_PAYLOAD_BYTES = 921_600;

interface ShareRecord {
    requestJson: string;
    expiresAt: string;
    revokeToken: string;
}

/** The share server in memory. Pass one instance to two apps to stand for two devices. */
export class FakeShareApi implements ShareApi {
    readonly records = new Map<string, ShareRecord>();
    isConfigured = true;
    isOffline = false;
    /** Replace it to force a code or a collision. */
    drawCode = (): string => String(randomInt(10_000)).padStart(4, '0');

    async createShare(request: CreateShareRequest, revokeToken: string): Promise<CreateShareResponse> {
        this.assertOnline();
        if (Buffer.byteLength(JSON.stringify(request.payload)) > MAX_PAYLOAD_BYTES) {
            throw new ShareApiError(413);
        }
        for (let claimCount = 0; claimCount < MAX_CLAIM_COUNT; claimCount += 1) {
            const code = this.drawCode();
            if (!this.findLiveRecord(code)) {
                const expiresAt = new Date(Date.now() + SHARE_LIFETIME_MS).toISOString();
                this.records.set(code, { requestJson: JSON.stringify(request), expiresAt, revokeToken });
                return { code, expiresAt };
            }
        }
        throw new ShareApiError(409);
    }

    async getShare(code: string): Promise<GetShareResponse> {
        this.assertOnline();
        const record = this.findLiveRecord(code);
        if (!record) {
            throw new ShareApiError(404);
        }
        return { ...JSON.parse(record.requestJson), expiresAt: record.expiresAt };
    }

    async revokeShare(code: string, revokeToken: string): Promise<void> {
        this.assertOnline();
        if (this.findLiveRecord(code)?.revokeToken !== revokeToken) {
            throw new ShareApiError(404);
        }
        this.records.delete(code);
    }

    private assertOnline(): void {
        if (this.isOffline) {
            throw new ShareApiError(null);
        }
    }

    private findLiveRecord(code: string): ShareRecord | undefined {
        const record = this.records.get(code);
        return record && Date.parse(record.expiresAt) > Date.now() ? record : undefined;
    }
}

export function createFakeShareApi(): FakeShareApi {
    return new FakeShareApi();
}

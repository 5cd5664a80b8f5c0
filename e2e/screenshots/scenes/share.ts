import type { Route } from '@playwright/test';

import { createSampleRecords, type SampleRecords } from '../../../dev/sampleData';
import type { FailureKind } from '../../../src/components/share/failures';
import { FORMAT_VERSION, MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from '../../../src/domain/records';
import { createEnvelope, createExportPayload, MAX_BACKUP_BYTES } from '../../../src/domain/share';
import { NO_RECORDS, type Scene, type SceneContext } from '../scene';

type Step = (context: SceneContext) => Promise<unknown>;
type Respond = (route: Route, context: SceneContext) => Promise<void>;

const CODE = '4072';
const SHARE_LIFETIME_MS = 7 * 86_400_000;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Expose-Headers': 'Retry-After' };
const LINEUP_EXPORT_PATH = '/export?lineupId=partial';
/** Enough lineups to exceed the payload limit, and few enough to fit in the browser's localStorage. */
const OVERSIZED_LINEUP_COUNT = 600;

function interceptRequests(respond: Respond): Step {
    return (context) => context.page.route(/\/shares(\/\d{4})?$/, (route) => respond(route, context));
}

function respondWithJson(status: number, getBody: (context: SceneContext) => unknown = () => ({})): Step {
    return interceptRequests((route, context) =>
        route.fulfill({ status, json: getBody(context), headers: { ...CORS_HEADERS, 'Retry-After': '1500' } })
    );
}

const dropConnection = interceptRequests((route) => route.abort());
const withholdResponse = interceptRequests(async () => undefined);
const issueCode = respondWithJson(201, () => ({ code: CODE, expiresAt: new Date(Date.now() + SHARE_LIFETIME_MS).toISOString() }));

function runSteps(...steps: Step[]): Step {
    return async (context) => {
        for (const step of steps) {
            await step(context);
        }
    };
}

function tapControl(role: 'button' | 'radio', getName: (context: SceneContext) => string): Step {
    return (context) =>
        context.page
            .getByRole(role, { name: getName(context), exact: true })
            .first()
            .click();
}

function waitForText(getText: (context: SceneContext) => string): Step {
    return (context) => context.page.getByText(getText(context)).first().waitFor();
}

function waitForFailure(kind: FailureKind): Step {
    return waitForText(({ t }) => t(`share.failures.${kind}.title`));
}

function typeCode(digits: string): Step {
    return ({ page, t }) => page.getByLabel(t('share.import.codeLabel')).fill(digits);
}

function chooseFile(getContent: (context: SceneContext) => string): Step {
    return async (context) => {
        const chooser = context.page.waitForEvent('filechooser');
        await tapControl('button', ({ t }) => t('share.backup.open'))(context);
        const buffer = Buffer.from(getContent(context));
        await (await chooser).setFiles({ name: 'nineup-backup-2027-04-10.json', mimeType: 'application/json', buffer });
    };
}

function lengthenNames(sample: SampleRecords): SampleRecords {
    return {
        ...sample,
        teams: sample.teams.map((team) => ({ ...team, name: ''.padEnd(MAX_NAME_LENGTH, `${team.name} `).trim() })),
        lineups: sample.lineups.map((lineup) => ({ ...lineup, title: ''.padEnd(MAX_TITLE_LENGTH, `${lineup.title} `).trim() })),
    };
}

function createLineupEnvelope(records: SampleRecords): unknown {
    return createEnvelope(createExportPayload(records, new Set(['partial', 'full'])));
}

/** The other coach has since edited one lineup, added another and changed a jersey number. */
function createUpdatedEnvelope({ records }: SceneContext): unknown {
    const [partial, , full] = records.lineups;
    const [firstPlayer, ...otherPlayers] = records.players;
    return createLineupEnvelope({
        ...records,
        players: [{ ...firstPlayer, jerseyNumber: '3' }, ...otherPlayers],
        lineups: [
            { ...partial, updatedAt: new Date().toISOString() },
            { ...full, gameDate: '2027-04-17' },
        ],
    });
}

const tapExport = tapControl('button', ({ t }) => t('share.export.action'));
const createCode = runSteps(
    tapExport,
    waitForText(({ t }) => t('share.code.heading'))
);
const tapStopSharing = tapControl('button', ({ t }) => t('share.code.stop'));
const reloadPage: Step = ({ page }) => page.reload();
const enterCode = typeCode(CODE);
const waitForPreview = waitForText(({ t }) => t('share.preview.title'));

const exportScenes: Scene[] = [
    { name: 'export', path: '/export' },
    { name: 'export-empty', path: '/export', getRecords: () => NO_RECORDS },
    { name: 'export-selected', path: LINEUP_EXPORT_PATH },
    { name: 'export-long-names', path: LINEUP_EXPORT_PATH, getRecords: lengthenNames },
    { name: 'export-loading', path: LINEUP_EXPORT_PATH, prepare: withholdResponse, act: tapExport },
    { name: 'export-code', path: LINEUP_EXPORT_PATH, prepare: issueCode, act: createCode },
    { name: 'export-stop-sharing', path: LINEUP_EXPORT_PATH, prepare: issueCode, act: runSteps(createCode, tapStopSharing) },
    {
        name: 'export-live-codes',
        path: LINEUP_EXPORT_PATH,
        prepare: issueCode,
        act: runSteps(
            createCode,
            reloadPage,
            tapControl('radio', ({ t }) => t('share.export.liveCodes', { count: 1 }))
        ),
    },
    { name: 'export-offline', path: LINEUP_EXPORT_PATH, prepare: dropConnection, act: tapExport },
    { name: 'export-failed', path: LINEUP_EXPORT_PATH, prepare: respondWithJson(409), act: tapExport },
    {
        name: 'export-too-large',
        path: '/export',
        getRecords: (sample) => ({
            ...sample,
            lineups: Array.from({ length: OVERSIZED_LINEUP_COUNT }, (_, index) => ({
                ...sample.lineups[3],
                id: `lineup-${index}`,
            })),
        }),
        act: runSteps(
            tapControl('button', ({ t }) => t('share.export.selectAll')),
            tapExport
        ),
    },
];

const importScenes: Scene[] = [
    { name: 'import-code', path: '/import', act: typeCode('40') },
    { name: 'import-loading', path: '/import', prepare: withholdResponse, act: enterCode },
    { name: 'import-not-found', path: '/import', prepare: respondWithJson(404), act: enterCode },
    { name: 'import-offline', path: '/import', prepare: dropConnection, act: enterCode },
    { name: 'import-failed', path: '/import', prepare: respondWithJson(503), act: enterCode },
    { name: 'import-rate-limited', path: '/import', prepare: respondWithJson(429), act: enterCode },
    {
        name: 'import-newer-version',
        path: '/import',
        prepare: respondWithJson(200, () => ({ schemaVersion: FORMAT_VERSION + 1, payload: NO_RECORDS })),
        act: enterCode,
    },
    {
        name: 'import-damaged',
        path: '/import',
        prepare: respondWithJson(200, ({ records }) => createEnvelope({ ...records, teams: [] })),
        act: enterCode,
    },
    {
        name: 'import-preview',
        path: '/import',
        getRecords: () => NO_RECORDS,
        prepare: respondWithJson(200, ({ language }) => createLineupEnvelope(createSampleRecords(language))),
        act: runSteps(enterCode, waitForPreview),
    },
    {
        name: 'import-conflicts',
        path: '/import',
        prepare: respondWithJson(200, createUpdatedEnvelope),
        act: runSteps(enterCode, waitForPreview),
    },
    {
        name: 'import-conflicts-players',
        path: '/import',
        prepare: respondWithJson(200, createUpdatedEnvelope),
        act: runSteps(enterCode, waitForPreview, ({ page, t }) =>
            page.getByRole('heading', { name: t('share.kinds.teams') }).evaluate((heading) => heading.scrollIntoView())
        ),
    },
    {
        name: 'import-long-names',
        path: '/import',
        getRecords: lengthenNames,
        prepare: respondWithJson(200, createUpdatedEnvelope),
        act: runSteps(enterCode, waitForPreview, ({ page, t }) =>
            page.getByRole('heading', { name: t('share.kinds.lineups') }).evaluate((heading) => heading.scrollIntoView())
        ),
    },
    {
        name: 'import-done',
        path: '/import',
        prepare: respondWithJson(200, createUpdatedEnvelope),
        act: runSteps(
            enterCode,
            tapControl('button', ({ t }) => t('share.preview.action'))
        ),
    },
];

const backupScenes: Scene[] = [
    { name: 'backup', path: '/backup' },
    { name: 'backup-empty', path: '/backup', getRecords: () => NO_RECORDS },
    {
        name: 'backup-nothing-new',
        path: '/backup',
        act: runSteps(
            chooseFile(({ records }) => JSON.stringify(createEnvelope(records))),
            waitForPreview
        ),
    },
    {
        name: 'backup-preview',
        path: '/backup',
        getRecords: () => NO_RECORDS,
        act: runSteps(
            chooseFile(({ language }) => JSON.stringify(createEnvelope(createSampleRecords(language)))),
            waitForPreview
        ),
    },
    {
        name: 'backup-save-failed',
        path: '/backup',
        prepare: ({ page }) => page.addInitScript('URL.createObjectURL = () => { throw new Error("The storage is full"); }'),
        act: tapControl('button', ({ t }) => t('share.backup.save')),
    },
    {
        name: 'backup-damaged',
        path: '/backup',
        act: runSteps(
            chooseFile(() => '{"schemaVersion":1,'),
            waitForFailure('damaged')
        ),
    },
    {
        name: 'backup-unrecognized',
        path: '/backup',
        act: runSteps(
            chooseFile(() => 'Name,Number'),
            waitForFailure('unrecognized')
        ),
    },
    {
        name: 'backup-too-large',
        path: '/backup',
        act: runSteps(
            chooseFile(() => ' '.repeat(MAX_BACKUP_BYTES + 1)),
            waitForFailure('fileTooLarge')
        ),
    },
];

export const scenes: Scene[] = [...exportScenes, ...importScenes, ...backupScenes];

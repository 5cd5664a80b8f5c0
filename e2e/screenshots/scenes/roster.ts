import { NO_RECORDS, type Scene, type SceneContext } from '../scene';

const PATH = '/players/import';

const ROSTERS = {
    en: (teammate: string) => [
        'Spring roster,,,,,',
        'No.,Player,Position,B/T,Tags,Parent',
        '3,Tom Adler,P/1B,,,Ruth Adler',
        '8,Yui Hara,CF,L/R,Captain,Aya Hara',
        '14,,C,,,',
        '11,José Peña,SS/2B,,,Luz Peña',
        `7,${teammate},SS,,,`,
        '22,Liam O’Neil,OF,,,Kate O’Neil',
        '6,Maximilian Featherstone-Whitlow,3B,,,',
    ],
    ja: (teammate: string) => [
        '選手登録名簿,,,,,',
        '背番号,氏名,ふりがな,守備位置,投打,保護者',
        '3,髙森 悠真,,投手・一塁手,,髙森 恵',
        '8,山﨑 奏太郎,やまさき そうたろう,中堅手,右投左打,山﨑 葵',
        '14,,,捕手,,',
        '11,能勢 陸斗,,遊/二,,能勢 香',
        `7,${teammate},,遊撃手,,`,
        '22,十川 湊人,,外野手,,十川 舞',
    ],
};

function pressButton({ page }: SceneContext, name: string): Promise<void> {
    return page.getByRole('button', { name }).click();
}

async function chooseFile(context: SceneContext, label: string, name: string, content: string): Promise<void> {
    const [chooser] = await Promise.all([context.page.waitForEvent('filechooser'), pressButton(context, label)]);
    await chooser.setFiles({
        name,
        mimeType: name.endsWith('.svg') ? 'image/svg+xml' : 'text/plain',
        buffer: Buffer.from(content),
    });
}

async function openFileReview(context: SceneContext): Promise<void> {
    const { page, t, language, records } = context;
    const lines = ROSTERS[language](records.players[0]?.name ?? 'Ken Ota');
    await chooseFile(context, t('rosterImport.sources.file'), 'roster.csv', lines.join('\n'));
    await page.getByRole('checkbox').first().waitFor();
}

async function chooseTeam(context: SceneContext): Promise<void> {
    await pressButton(context, context.t('rosterImport.review.team'));
    await context.page.getByRole('radio', { name: context.records.teams[0].name }).click();
}

function takePhoto(context: SceneContext): Promise<void> {
    return pressButton(context, context.t('rosterImport.sources.camera'));
}

async function openPhotoReview(context: SceneContext): Promise<void> {
    await takePhoto(context);
    await chooseTeam(context);
}

function chooseBlankPhoto(context: SceneContext): Promise<void> {
    const image = '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>';
    return chooseFile(context, context.t('rosterImport.sources.library'), 'blank.svg', image);
}

function openAddPage(context: SceneContext): Promise<void> {
    return pressButton(context, context.t('rosterImport.photo.addPage'));
}

function createScene(name: string, steps: ((context: SceneContext) => Promise<unknown>)[], overrides: Partial<Scene> = {}): Scene {
    async function act(context: SceneContext): Promise<void> {
        for (const step of steps) {
            await step(context);
        }
    }
    return { name: `roster-${name}`, path: PATH, act, ...overrides };
}

export const scenes: Scene[] = [
    createScene('sources', []),
    createScene('wrong-file', [(context) => chooseFile(context, context.t('rosterImport.sources.file'), 'roster.pdf', '%PDF-1.7')]),
    createScene('camera-denied', [takePhoto], { path: `${PATH}?camera=denied` }),
    createScene('camera-cancelled', [takePhoto], { path: `${PATH}?camera=cancelled` }),
    createScene('recognizing', [takePhoto], { path: `${PATH}?recognizer=pending` }),
    createScene('recognition-unavailable', [takePhoto], { path: `${PATH}?recognizer=unavailable` }),
    createScene('no-text', [chooseBlankPhoto]),
    createScene('review', [openFileReview, chooseTeam]),
    createScene('review-new-team', [openFileReview, (context) => pressButton(context, context.t('rosterImport.review.team'))], {
        getRecords: () => NO_RECORDS,
    }),
    createScene('review-team', [openFileReview, (context) => pressButton(context, context.t('rosterImport.review.team'))]),
    createScene('review-name-order', [
        ({ page, t }) => page.getByLabel(t('rosterImport.sources.pasteLabel')).fill('Ota,Ken,7,SS\nReyes,Ava,15,LF'),
        (context) => pressButton(context, context.t('rosterImport.sources.review')),
    ]),
    createScene('review-columns', [
        openFileReview,
        (context) => pressButton(context, context.t('rosterImport.columns.title')),
        ({ page }) => page.getByRole('dialog').getByRole('button', { expanded: false }).nth(1).click(),
    ]),
    createScene('review-details', [
        openFileReview,
        (context) => pressButton(context, context.t('rosterImport.review.details', { row: 2 })),
    ]),
    createScene('review-end', [
        openFileReview,
        ({ page }) => page.getByTestId('review-table').hover(),
        ({ page }) => page.mouse.wheel(0, 2000),
    ]),
    createScene('review-discard', [openPhotoReview, (context) => pressButton(context, context.t('common.back'))]),
    createScene('review-photo', [openPhotoReview]),
    createScene('review-add-page', [openPhotoReview, openAddPage]),
    createScene('review-second-page', [openPhotoReview, openAddPage, takePhoto]),
    createScene('review-page-problem', [openPhotoReview, openAddPage, chooseBlankPhoto]),
];

import type { Page } from '@playwright/test';

import type { DocumentId } from '../../../src/documents/outputs';
import type { outputs } from '../../../src/i18n/en/outputs';
import type { Scene, SceneContext } from '../scene';

function chooseOption(page: Page, name: string): Promise<void> {
    return page.getByRole('radio', { name, exact: true }).click();
}

function chooseDocument({ page, t }: SceneContext, documentId: DocumentId): Promise<void> {
    return chooseOption(page, t(`outputs.documents.${documentId}`));
}

async function chooseVariant(
    context: SceneContext,
    documentId: DocumentId,
    variantId: keyof typeof outputs.variants
): Promise<void> {
    await chooseDocument(context, documentId);
    await chooseOption(context.page, context.t(`outputs.variants.${variantId}`));
}

function pressButton(page: Page, name: string): Promise<void> {
    return page.getByRole('button', { name, exact: true }).click();
}

export const scenes: Scene[] = [
    { name: 'outputs-field-image', path: '/lineup/full/share' },
    { name: 'outputs-empty-lineup', path: '/lineup/empty/share' },
    { name: 'outputs-member-sheet', path: '/lineup/dh/share', act: (context) => chooseDocument(context, 'memberSheet') },
    {
        name: 'outputs-member-sheet-copies',
        path: '/lineup/full/share',
        act: (context) => chooseVariant(context, 'memberSheet', 'memberSheetCopiesPdf'),
    },
    {
        name: 'outputs-member-sheet-image',
        path: '/lineup/full/share',
        act: (context) => chooseVariant(context, 'memberSheet', 'memberSheetImage'),
    },
    { name: 'outputs-lineup-sheet', path: '/lineup/full/share', act: (context) => chooseDocument(context, 'lineupSheet') },
    { name: 'outputs-dugout-chart', path: '/lineup/everyone/share', act: (context) => chooseDocument(context, 'dugoutChart') },
    {
        name: 'outputs-scoresheet',
        path: '/lineup/full/share',
        language: 'ja',
        act: (context) => chooseDocument(context, 'scoresheet'),
    },
    {
        name: 'outputs-blank-scoresheet',
        path: '/lineup/full/share',
        language: 'ja',
        act: (context) => chooseVariant(context, 'scoresheet', 'blankScoresheetPdf'),
    },
    { name: 'outputs-text', path: '/lineup/dh/share', act: (context) => chooseDocument(context, 'text') },
    {
        name: 'outputs-enlarged',
        path: '/lineup/full/share',
        act: async (context) => {
            const { page, t } = context;
            await chooseDocument(context, 'memberSheet');
            await pressButton(page, t('outputs.preview', { document: t('outputs.documents.memberSheet') }));
        },
    },
    {
        name: 'outputs-incomplete-warning',
        path: '/lineup/partial/share',
        act: ({ page, t }) => pressButton(page, t('outputs.actions.shareImage')),
    },
    {
        name: 'outputs-print-unavailable',
        path: '/lineup/full/share',
        prepare: ({ page }) => page.addInitScript('window.print = () => { throw new Error("Printing is unavailable"); }'),
        act: async (context) => {
            await chooseDocument(context, 'memberSheet');
            await pressButton(context.page, context.t('outputs.actions.print'));
            await context.page.getByRole('alertdialog').waitFor();
        },
    },
    {
        name: 'outputs-failed',
        path: '/lineup/full/share',
        prepare: ({ page }) => page.addInitScript('URL.createObjectURL = () => { throw new Error("The storage is full"); }'),
        act: async (context) => {
            await chooseDocument(context, 'memberSheet');
            await pressButton(context.page, context.t('outputs.actions.sharePdf'));
        },
    },
];

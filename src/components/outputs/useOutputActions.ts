import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { renderHtml } from '../../documents/html';
import { IMAGE_SCALE, type FileOutput, type Output } from '../../documents/outputs';
import { useConfirm } from '../../hooks/useConfirm';
import { useLanguage } from '../../hooks/useLanguage';
import { useRunExclusively } from '../../hooks/useRunExclusively';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useAdapters } from '../../services/adapters';

/** What can be done with each format; the main action is last. */
export const FORMAT_ACTIONS = { png: ['shareImage'], pdf: ['sharePdf', 'print'], text: ['shareText', 'copy'] } as const;

export type OutputAction = (typeof FORMAT_ACTIONS)[Output['format']][number];

interface OutputActions {
    /** Does nothing while another action runs. */
    runAction: (action: OutputAction) => Promise<void>;
    pendingAction: OutputAction | null;
}

const PDF_MIME_TYPE = 'application/pdf';

/** `confirmStart` runs before each action and can cancel it. */
export function useOutputActions(
    output: Output,
    canvasRef: RefObject<View | null>,
    confirmStart: () => Promise<boolean>
): OutputActions {
    const { t } = useTranslation();
    const language = useLanguage();
    const requestConfirmation = useConfirm();
    const showSnackbar = useSnackbar();
    const { printer, viewCapture, fileSharing, copyText } = useAdapters();
    const [pendingAction, setPendingAction] = useState<OutputAction | null>(null);
    const runExclusively = useRunExclusively();

    async function shareImage({ fileName, drawing }: FileOutput): Promise<void> {
        if (canvasRef.current === null) {
            throw new Error(`canvasRef has no view to capture for ${fileName}`);
        }
        const request = { fileName, width: drawing.width * IMAGE_SCALE, height: drawing.height * IMAGE_SCALE };
        await fileSharing.shareFile({ uri: await viewCapture.capturePng(canvasRef.current, request), mimeType: 'image/png' });
    }

    async function createPdf({ fileName, drawing }: FileOutput): Promise<string> {
        const html = renderHtml(drawing, { title: fileName, language, fonts: await printer.loadFonts() });
        return printer.createPdf({ html, fileName, width: drawing.width, height: drawing.height });
    }

    async function sharePdf(pdf: FileOutput): Promise<void> {
        await fileSharing.shareFile({ uri: await createPdf(pdf), mimeType: PDF_MIME_TYPE });
    }

    async function printPdf(pdf: FileOutput): Promise<void> {
        const uri = await createPdf(pdf);
        try {
            await printer.printPdf({ uri, isLandscape: pdf.drawing.width > pdf.drawing.height });
        } catch {
            const shouldShare = await requestConfirmation({
                title: t('outputs.printUnavailable.title'),
                message: t('outputs.printUnavailable.message'),
                confirmLabel: t('outputs.actions.sharePdf'),
            });
            if (shouldShare) {
                await fileSharing.shareFile({ uri, mimeType: PDF_MIME_TYPE });
            }
        }
    }

    async function copyLineup(text: string): Promise<void> {
        await copyText(text);
        showSnackbar(t('outputs.copied'));
    }

    function performAction(action: OutputAction): Promise<void> {
        switch (output.format) {
            case 'png':
                return shareImage(output);
            case 'pdf':
                return action === 'print' ? printPdf(output) : sharePdf(output);
            case 'text':
                return action === 'copy' ? copyLineup(output.text) : fileSharing.shareText(output.text);
        }
    }

    async function runAction(action: OutputAction): Promise<void> {
        try {
            if (await confirmStart()) {
                setPendingAction(action);
                await performAction(action);
            }
        } catch {
            showSnackbar(t('outputs.failed'));
        } finally {
            setPendingAction(null);
        }
    }

    return { runAction: (action) => runExclusively(() => runAction(action)), pendingAction };
}

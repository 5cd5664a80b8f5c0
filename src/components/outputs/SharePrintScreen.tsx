import { useLocales } from 'expo-localization';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { buildOutputModel } from '../../documents/outputModel';
import { createOutput, DOCUMENT_OUTPUT_IDS, getDocumentIds, type DocumentId, type OutputId } from '../../documents/outputs';
import { getPaper } from '../../documents/paper';
import type { Lineup, Team } from '../../domain/records';
import { LABEL_STYLES, useLabelStyle } from '../../hooks/useLabelStyle';
import { useLanguage } from '../../hooks/useLanguage';
import { selectLineup, selectRoster, selectTeam, useAppSelector } from '../../state';
import { COMPACT_FONT_SCALE, SPACING } from '../../styles/metrics';
import { Button, NotFoundScreen, SegmentedControl, type IconName } from '../common';
import { DocumentPicker } from './DocumentPicker';
import { FilePreview } from './FilePreview';
import { SharePrintLayout } from './SharePrintLayout';
import { TextPreview } from './TextPreview';
import { useIncompleteWarning } from './useIncompleteWarning';
import { FORMAT_ACTIONS, useOutputActions, type OutputAction } from './useOutputActions';

const ACTION_ICONS: Record<OutputAction, IconName> = {
    shareImage: 'share-variant-outline',
    sharePdf: 'share-variant-outline',
    shareText: 'share-variant-outline',
    print: 'printer-outline',
    copy: 'content-copy',
};

function OptionRow<Value extends string>(props: ComponentProps<typeof SegmentedControl<Value>>): ReactElement {
    return (
        <View style={styles.optionRow}>
            <Text aria-hidden variant="labelMedium" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.optionLabel}>
                {props.label}
            </Text>
            <SegmentedControl {...props} style={styles.fill} />
        </View>
    );
}

function SharePrintSheet({ lineup, team }: { lineup: Lineup; team: Team }): ReactElement {
    const { t } = useTranslation();
    const language = useLanguage();
    const paper = getPaper(useLocales()[0].regionCode);
    const roster = useAppSelector((state) => selectRoster(state, team.id));
    const [labelStyle, setLabelStyle] = useState(useLabelStyle());
    const [{ documentId, outputId }, setSelection] = useState<{ documentId: DocumentId; outputId: OutputId }>({
        documentId: 'field',
        outputId: 'fieldImage',
    });
    const output = useMemo(
        () => createOutput(outputId, buildOutputModel({ lineup, team, roster, labelStyle, language, t }), paper),
        [outputId, lineup, team, roster, labelStyle, language, t, paper]
    );
    const canvasRef = useRef<View>(null);
    const confirmIncomplete = useIncompleteWarning(lineup, roster);
    const showsLineup = outputId !== 'blankScoresheetPdf';
    const { runAction, pendingAction } = useOutputActions(output, canvasRef, async () => !showsLineup || confirmIncomplete());
    const actions = FORMAT_ACTIONS[output.format];
    const isPending = pendingAction !== null;
    const variantIds = DOCUMENT_OUTPUT_IDS[documentId];

    return (
        <SharePrintLayout
            title={t('outputs.title')}
            subtitle={lineup.title}
            // The preview must not change while it is being captured.
            isInert={isPending}
            picker={
                <DocumentPicker
                    documentIds={getDocumentIds(lineup, language)}
                    value={documentId}
                    onChange={(id) => setSelection({ documentId: id, outputId: DOCUMENT_OUTPUT_IDS[id][0] })}
                />
            }
            preview={
                output.format === 'text' ? (
                    <TextPreview text={output.text} />
                ) : (
                    <FilePreview output={output} documentName={t(`outputs.documents.${documentId}`)} canvasRef={canvasRef} />
                )
            }
            options={
                <>
                    {variantIds.length !== 1 && (
                        <OptionRow<OutputId>
                            label={t('outputs.variantsLabel')}
                            options={variantIds.map((value) => ({ value, label: t(`outputs.variants.${value}`) }))}
                            value={outputId}
                            onChange={(id) => setSelection({ documentId, outputId: id })}
                        />
                    )}
                    <OptionRow
                        label={t('outputs.labelStylesLabel')}
                        options={LABEL_STYLES[language].map((value) => ({ value, label: t(`settings.labelStyles.${value}`) }))}
                        value={labelStyle}
                        onChange={setLabelStyle}
                    />
                </>
            }
            actions={actions.map((action, index) => (
                <Button
                    key={action}
                    variant={index === actions.length - 1 ? 'accent' : 'outlined'}
                    icon={ACTION_ICONS[action]}
                    label={t(`outputs.actions.${action}`)}
                    disabled={isPending}
                    isLoading={action === pendingAction}
                    onPress={() => void runAction(action)}
                    style={styles.fill}
                />
            ))}
        />
    );
}

export function SharePrintScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const lineup = useAppSelector((state) => selectLineup(state, id));
    const team = useAppSelector((state) => lineup && selectTeam(state, lineup.teamId));
    return lineup && team ? <SharePrintSheet lineup={lineup} team={team} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
    optionRow: { flexDirection: 'row', alignItems: 'center' },
    optionLabel: { minWidth: 72, paddingRight: SPACING.sm },
    fill: { flex: 1 },
});

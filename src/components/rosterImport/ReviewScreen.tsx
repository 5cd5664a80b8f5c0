import { useMemo, useReducer, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createReview, getRowStatuses, resolveTags, updateReview } from '../../domain/roster/review';
import type { ColumnRole } from '../../domain/roster/types';
import { createSearchKey } from '../../domain/text';
import { useIsLandscapeTablet } from '../../hooks/useIsTablet';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useAdapters } from '../../services/adapters';
import { createPlayers, selectRoster, selectTags, selectTeam, useAppSelector, useAppStore } from '../../state';
import { SPACING } from '../../styles/metrics';
import { Banner, Button, HeaderButton, Screen } from '../common';
import { AddPageSheet } from './AddPageSheet';
import { ColumnsSheet } from './ColumnsSheet';
import { PhotoPanel } from './PhotoPanel';
import { NameOrderBanner, TargetTeamCard } from './ReviewSummary';
import { ReviewTable } from './ReviewTable';
import { RowDetailsSheet } from './RowDetailsSheet';
import { TargetTeamSheet } from './TargetTeamSheet';
import { useReviewGuard } from './useReviewGuard';
import { useRosterSources, type RosterSource } from './useRosterSources';

type SheetName = 'team' | 'columns' | 'addPage';

interface ReviewScreenProps {
    source: RosterSource;
    teamId: string | null;
    onChangeTeam: (teamId: string) => void;
    onClose: () => void;
}

export function ReviewScreen({ source, teamId, onChangeTeam, onClose }: ReviewScreenProps): ReactElement {
    const { t } = useTranslation();
    const isLandscapeTablet = useIsLandscapeTablet();
    const insets = useSafeAreaInsets();
    const { generateId, haptics } = useAdapters();
    const showSnackbar = useSnackbar();
    const store = useAppStore();
    const team = useAppSelector((state) => selectTeam(state, teamId ?? ''));
    const tags = useAppSelector(selectTags);

    const [review, dispatch] = useReducer(updateReview, source.table, createReview);
    const [photos, setPhotos] = useState(source.photo ? [source.photo] : []);
    const [isPhotoVisible, setIsPhotoVisible] = useState(true);
    const [sheet, setSheet] = useState<SheetName | null>(null);
    const [detailsRowId, setDetailsRowId] = useState<number | null>(null);
    const [isSaved, setIsSaved] = useState(false);
    // Taking a photo again costs more than choosing a file again, so a photo counts as an edit.
    const leaveScreen = useReviewGuard(review.isEdited || photos.length > 0, onClose);
    const pages = useRosterSources(({ table, photo }) => {
        dispatch({ type: 'appendTable', table });
        setPhotos((current) => (photo ? [...current, photo] : current));
    }, review.rows.length);

    // Read once for each team: a subscription would flag the imported rows as duplicates while the screen closes.
    const rosterNameKeys = useMemo(
        () => new Set(selectRoster(store.getState(), teamId ?? '').map(({ name }) => createSearchKey(name))),
        [store, teamId]
    );
    const statuses = useMemo(() => getRowStatuses(review.rows, rosterNameKeys), [review.rows, rosterNameKeys]);
    const selectedPlayers = statuses.filter(({ isSelected }) => isSelected).map(({ row }) => row.player);

    function openSheet(name: SheetName): void {
        Keyboard.dismiss();
        setSheet(name);
    }

    function importPlayers(): void {
        if (!team) {
            openSheet('team');
            return;
        }
        setIsSaved(true);
        const { players, newTags } = resolveTags(selectedPlayers, tags, generateId);
        store.dispatch(
            createPlayers(
                players.map((player) => ({ ...player, teamId: team.id })),
                newTags
            )
        );
        haptics.playTick();
        showSnackbar(t('rosterImport.review.imported', { count: players.length, team: team.name }));
        leaveScreen();
    }

    const changeRoles = (roles: ColumnRole[]): void => dispatch({ type: 'changeRoles', roles });
    const closeSheet = (): void => setSheet(null);
    const pageProblem = pages.problem === 'cancelled' ? null : pages.problem;
    const hasPhotoPanel = photos.length > 0 && isPhotoVisible;
    const isSideBySide = hasPhotoPanel && isLandscapeTablet;
    const sourceName =
        photos.length > 0
            ? t('rosterImport.review.photoCount', { count: photos.length })
            : (source.fileName ?? t('rosterImport.review.pastedText'));

    return (
        <Screen
            title={t('rosterImport.review.title')}
            subtitle={`${sourceName} · ${t('rosterImport.review.rowCount', { count: review.rows.length })}`}
            isFullWidth={isSideBySide}
            actions={
                photos.length > 0 ? (
                    <>
                        <HeaderButton
                            icon={isPhotoVisible ? 'image-off-outline' : 'image-outline'}
                            label={t(`rosterImport.photo.${isPhotoVisible ? 'hide' : 'show'}`)}
                            onPress={() => setIsPhotoVisible(!isPhotoVisible)}
                        />
                        <HeaderButton
                            icon="camera-plus-outline"
                            label={t('rosterImport.photo.addPage')}
                            onPress={() => openSheet('addPage')}
                        />
                    </>
                ) : (
                    <HeaderButton icon="table-edit" label={t('rosterImport.columns.title')} onPress={() => openSheet('columns')} />
                )
            }
        >
            <View style={[styles.pane, isSideBySide && styles.row]}>
                {hasPhotoPanel && <PhotoPanel key={photos.length} photos={photos} isFullHeight={isSideBySide} />}
                <View style={styles.pane}>
                    <ReviewTable
                        statuses={statuses}
                        skippedLines={review.skippedLines}
                        teamName={team?.name}
                        dispatch={dispatch}
                        onOpenDetails={setDetailsRowId}
                    >
                        <TargetTeamCard teamName={team?.name} onPress={() => openSheet('team')} />
                        <NameOrderBanner table={review.table} onChangeRoles={changeRoles} />
                    </ReviewTable>
                    {/* Unlike `BottomBar`, this bar stays under the keyboard, which leaves that height to the photo and the cells. */}
                    <View style={[styles.bottomBar, { paddingBottom: insets.bottom + SPACING.md }]}>
                        {pages.activity && (
                            <Banner role="alert" tone="neutral" icon="text-recognition" message={t('rosterImport.recognizing')} />
                        )}
                        <Button
                            label={t('rosterImport.review.import', { count: selectedPlayers.length })}
                            disabled={selectedPlayers.length === 0 || isSaved}
                            isLoading={pages.activity !== null}
                            onPress={importPlayers}
                        />
                    </View>
                </View>
            </View>

            {sheet === 'team' && <TargetTeamSheet teamId={teamId} onChange={onChangeTeam} onDismiss={closeSheet} />}
            {sheet === 'columns' && <ColumnsSheet table={review.table} onChange={changeRoles} onDismiss={closeSheet} />}
            {(sheet === 'addPage' || pageProblem) && (
                <AddPageSheet
                    problem={pageProblem}
                    onTakePhoto={pages.takePhoto}
                    onChoosePhoto={pages.choosePhoto}
                    onDismiss={() => {
                        closeSheet();
                        pages.clearProblem();
                    }}
                />
            )}
            {detailsRowId !== null && (
                <RowDetailsSheet
                    row={review.rows[detailsRowId]}
                    onSave={(edits) => dispatch({ type: 'edit', id: detailsRowId, edits })}
                    onDismiss={() => setDetailsRowId(null)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    pane: { flex: 1 },
    row: { flexDirection: 'row' },
    bottomBar: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});

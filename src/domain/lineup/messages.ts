import type { ChangeDescription } from '../records';
import type { EditMessage, EditResult } from './edit';

type NoParams = Record<string, never>;
interface PlayerParams {
    player: string;
}
interface ReplacementParams extends PlayerParams {
    outPlayer: string;
}

/** The parameters of each key of the `changes` translations. They hold labels, never ids, so they outlive a player record. */
interface ChangeParams {
    created: NoParams;
    duplicated: NoParams;
    imported: NoParams;
    restored: { seq: number };
    undone: NoParams;
    redone: NoParams;
    detailsEdited: NoParams;
    lastLineupCopied: NoParams;
    autoFilled: { count: number };
    moved: PlayerParams & { position: string };
    swapped: PlayerParams & { position: string; otherPlayer: string };
    replaced: ReplacementParams & { position: string };
    benched: PlayerParams;
    batterAdded: PlayerParams & { order: number };
    batterMoved: PlayerParams & { order: number };
    slotMoved: { fromOrder: number; order: number };
    dhTurnedOn: NoParams;
    dhTurnedOff: NoParams;
    twoWayPlayerSet: PlayerParams;
    substituted: ReplacementParams & { position: string };
    pinchHitter: ReplacementParams;
    pinchRunner: ReplacementParams;
    pitcherChanged: ReplacementParams;
    doubleSwitch: { summary: string };
    changesMade: { summary: string };
    dhEnded: { summary: string };
    standardFormatSet: { slotCount: number; outfielderCount: number };
    everyoneFormatSet: { outfielderCount: number };
    positionVacated: { position: string };
    positionRequired: { position: string };
    markedAbsent: PlayerParams;
    markedPresent: PlayerParams;
    arrivedLate: PlayerParams & { order: number };
    guestAdded: PlayerParams;
    guestRemoved: PlayerParams;
    gameStarted: NoParams;
    inningStarted: { inning: number };
    inningUncounted: { players: string; inning: number };
    gameEnded: { count: number };
    inningsFilled: NoParams;
    planPositionSet: PlayerParams & { position: string; inning: number };
    planCellBenched: PlayerParams & { inning: number };
    planCellLocked: PlayerParams & { inning: number };
    planCellUnlocked: PlayerParams & { inning: number };
    inningCountSet: { count: number };
    availabilitySet: PlayerParams;
}

/** The parameters of each key of the `editMessages` translations: refusals first, then warnings. */
interface EditMessageParams {
    duplicatePlayer: PlayerParams;
    playerAbsent: PlayerParams;
    playerNotFound: NoParams;
    positionNotInLineup: NoParams;
    invalidDetails: NoParams;
    invalidGuest: NoParams;
    guestHasPlayed: PlayerParams;
    dhUnavailable: NoParams;
    pitcherRequired: NoParams;
    benchEmpty: NoParams;
    lineupEmpty: NoParams;
    lastLineupUnavailable: NoParams;
    everyoneKeepsBatting: NoParams;
    slotLimit: { limit: number };
    guestLimit: { limit: number };
    substitutionLimit: { limit: number };
    inningLimit: { limit: number };
    planCellLockedRefusal: PlayerParams & { inning: number };
    inningCompleted: { inning: number };
    dhPlayerBenched: PlayerParams & { order: number };
    pitcherBats: PlayerParams & { order: number };
    dhEnds: NoParams;
    dhDuringGame: NoParams;
    twoWayDuringGame: NoParams;
    reorderDuringGame: NoParams;
    formatDuringGame: NoParams;
    battersBenched: { players: string };
    inningPlanDiscarded: NoParams;
    reentryNever: PlayerParams;
    reentryStartersOnce: PlayerParams;
    gameEnds: { count: number };
}

/** A key with a `count` parameter has one text for each plural form. */
type Translations<Params> = {
    [Key in keyof Params & string as Params[Key] extends { count: number } ? `${Key}_one` | `${Key}_other` : Key]: string;
};
type ParamsArgument<Params> = Params extends NoParams ? [] : [params: Params];

type ChangeKey = keyof ChangeParams;
export type EditMessageKey = keyof EditMessageParams;
export type ChangeTranslations = Translations<ChangeParams>;
export type EditMessageTranslations = Translations<EditMessageParams>;

export function describeChange<Key extends ChangeKey>(key: Key, ...[params]: ParamsArgument<ChangeParams[Key]>): ChangeDescription {
    return { key, params: { ...params } };
}

export function createEditMessage<Key extends EditMessageKey>(
    key: Key,
    ...[params]: ParamsArgument<EditMessageParams[Key]>
): EditMessage {
    return { key, params: { ...params } };
}

export function refuseEdit<Key extends EditMessageKey>(key: Key, ...params: ParamsArgument<EditMessageParams[Key]>): EditResult {
    return { status: 'refused', reason: createEditMessage(key, ...params) };
}

export const UNCHANGED: EditResult = { status: 'unchanged' };

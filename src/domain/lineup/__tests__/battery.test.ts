import { getBatteryPlayerIds, movePlayer, removeBatteryAppearances, startGame, startNextInning, substitutePlayer } from '..';
import { buildFullLineup } from '../../../../test/builders';
import { applyEdits, runEdit } from '../../../../test/lineupEditing';

const game = applyEdits(buildFullLineup(), [startGame()]);
const relievePitcher = substitutePlayer({ order: 1, playerId: 'player-10' });
const pinchHitForPitcher = substitutePlayer({ order: 1, playerId: 'player-12', kind: 'pinchHitter' });

describe('batteryAppearances', () => {
    it('records the inning of a relieved pitcher', () => {
        const { lineup } = runEdit(game, relievePitcher);

        expect(lineup.game?.batteryAppearances).toEqual([{ inning: 1, playerId: 'player-1', position: 'P' }]);
    });

    it('does not record a pinch hitter as a pitcher', () => {
        const lineup = applyEdits(game, [pinchHitForPitcher, relievePitcher]);

        expect(lineup.game?.batteryAppearances.map(({ playerId }) => playerId)).toEqual(['player-1']);
    });

    it('removes only the given appearance', () => {
        const relievedTwice = applyEdits(game, [relievePitcher, startNextInning(), movePlayer({ playerId: 'player-6', to: 'P' })]);

        const { lineup } = runEdit(relievedTwice, removeBatteryAppearances([{ inning: 2, playerId: 'player-10', position: 'P' }]));

        expect(lineup.game?.batteryAppearances).toEqual([{ inning: 1, playerId: 'player-1', position: 'P' }]);
    });
});

describe('getBatteryPlayerIds', () => {
    it('lists a fielder who came in to pitch between the starter and a later reliever', () => {
        const lineup = applyEdits(game, [
            movePlayer({ playerId: 'player-6', to: 'P' }),
            startNextInning(),
            movePlayer({ playerId: 'player-10', to: 'P' }),
        ]);

        expect(getBatteryPlayerIds(lineup, 'P')).toEqual(['player-1', 'player-6', 'player-10']);
    });

    it('omits a pinch hitter for the pitcher', () => {
        const lineup = applyEdits(game, [pinchHitForPitcher, startNextInning(), relievePitcher]);

        expect(getBatteryPlayerIds(lineup, 'P')).toEqual(['player-1', 'player-10']);
    });
});

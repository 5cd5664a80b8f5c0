import { STANDARD_POSITIONS } from '../src/domain/positions';
import {
    LINEUP_DEFAULTS,
    PLAYER_DEFAULTS,
    TEAM_DEFAULTS,
    type Lineup,
    type Player,
    type Tag,
    type Team,
} from '../src/domain/records';

export const NOW = '2027-04-01T09:00:00.000Z';

const ROSTER_ROWS: [string, string, Player['positions']][] = [
    ['Noah Kim', '18', ['P']],
    ['Sam Okafor', '10', ['C']],
    ['Leo Brandt', '24', ['1B']],
    ['Jun Mori', '4', ['2B']],
    ['Eli Novak', '5', ['3B', '1B']],
    ['Ken Ota', '7', ['SS', 'P']],
    ['Ava Reyes', '31', ['LF', 'CF']],
    ['Mia Torres', '2', ['CF', 'SS']],
    ['Max Weller', '00', ['RF']],
    ['Dev Patel', '12', ['P', '1B']],
    ['Ivy Lund', '15', ['C']],
    ['Rin Sato', '9', ['2B', 'SS']],
    ['Ana Diaz', '21', ['LF', 'CF']],
];

export function buildTeam(overrides: Partial<Team> = {}): Team {
    return { ...TEAM_DEFAULTS, id: 'team-1', name: 'Hawks', createdAt: NOW, ...overrides };
}

export function buildTag(overrides: Partial<Tag> = {}): Tag {
    return { id: 'tag-1', name: 'Pitchers', color: 'blue', ...overrides };
}

export function buildPlayer(overrides: Partial<Player> = {}): Player {
    return { ...PLAYER_DEFAULTS, id: 'player-1', teamId: 'team-1', name: 'Ken Ota', createdAt: NOW, updatedAt: NOW, ...overrides };
}

/** Builds `player-1` to `player-<playerCount>`. The primary positions of the first nine are P to RF, in that order. */
export function buildRoster(playerCount: number, overrides: Partial<Player> = {}): Player[] {
    return Array.from({ length: playerCount }, (_, index) => {
        const [name, jerseyNumber, positions] = ROSTER_ROWS[index] ?? [`Reserve R${index + 1}`, String(40 + index), []];
        return buildPlayer({ id: `player-${index + 1}`, name, jerseyNumber, positions, ...overrides });
    });
}

/** Builds an empty nine-slot lineup with no DH. */
export function buildLineup(overrides: Partial<Lineup> = {}): Lineup {
    return {
        ...LINEUP_DEFAULTS,
        id: 'lineup-1',
        teamId: 'team-1',
        title: 'Spring opener',
        gameDate: '2027-04-10',
        opponent: 'Bears',
        slots: STANDARD_POSITIONS.map((_, index) => ({ order: index + 1, playerId: null, position: null })),
        createdAt: NOW,
        updatedAt: NOW,
        ...overrides,
    };
}

/** Builds a lineup in which `batters` bat in order: the first nine at P to RF, and any others as extra hitters. */
export function buildFullLineup(batters: Player[] = buildRoster(9), overrides: Partial<Lineup> = {}): Lineup {
    return buildLineup({
        slots: batters.map(({ id }, index) => ({ order: index + 1, playerId: id, position: STANDARD_POSITIONS[index] ?? 'EH' })),
        playerSnapshots: Object.fromEntries(
            batters.map(({ id, name, nameReading, jerseyNumber }) => [id, { name, nameReading, jerseyNumber }])
        ),
        ...overrides,
    });
}

import type { PlayerSnapshot } from '../records';

const JAPANESE_CHARACTER = /[\u3005\u3040-\u30ff\u3400-\u9fff\uff66-\uff9f]/;
const NAME_SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;

interface ShortNameForms {
    familyName: string;
    nameWithInitial: string;
}

/** The family name is the first word of a Japanese name and the last word of any other, not counting a suffix such as "Jr.". */
function getShortNameForms(name: string): ShortNameForms {
    const words = name.split(/[\s,]+/).filter((word, index) => word !== '' && (index === 0 || !NAME_SUFFIX.test(word)));
    if (words.length < 2) {
        return { familyName: name, nameWithInitial: name };
    }
    if (JAPANESE_CHARACTER.test(name)) {
        return { familyName: words[0], nameWithInitial: `${words[0]}${[...words[1]][0]}` };
    }
    const familyName = words[words.length - 1];
    return { familyName, nameWithInitial: `${[...words[0]][0]}. ${familyName}` };
}

function countOccurrences(values: string[]): Map<string, number> {
    const counts = new Map<string, number>();
    values.forEach((value) => counts.set(value, (counts.get(value) ?? 0) + 1));
    return counts;
}

/** Returns marker names by player id: the family name, with an initial when two match, and the full name when those match too. */
export function getShortNames(players: readonly { id: string; name: string }[]): Map<string, string> {
    const forms = players.map(({ name }) => getShortNameForms(name));
    const familyNameCounts = countOccurrences(forms.map(({ familyName }) => familyName));
    const nameWithInitialCounts = countOccurrences(forms.map(({ nameWithInitial }) => nameWithInitial));
    return new Map(
        players.map(({ id, name }, index) => {
            const { familyName, nameWithInitial } = forms[index];
            if (familyNameCounts.get(familyName) === 1) {
                return [id, familyName];
            }
            return [id, nameWithInitialCounts.get(nameWithInitial) === 1 ? nameWithInitial : name];
        })
    );
}

/** Returns a label such as "#7 Ota", or the full name of a player with no number. */
export function formatPlayerLabel({ name, jerseyNumber }: Pick<PlayerSnapshot, 'name' | 'jerseyNumber'>): string {
    return jerseyNumber === '' ? name : `#${jerseyNumber} ${getShortNameForms(name).familyName}`;
}

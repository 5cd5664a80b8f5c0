/**
 * A set of innings as a bit mask: bit 0 is inning 1, and `MAX_INNING` fits in 31 bits. The search evaluates the rules thousands of
 * times per plan, and a mask needs neither a loop nor an allocation. `set << 1` is the innings that follow those of `set`.
 */
export type InningSet = number;

export const NO_INNINGS: InningSet = 0;

export function createInningSet(inning: number): InningSet {
    return 1 << (inning - 1);
}

/** Returns innings 1 to `lastInning`. */
export function getInningsThrough(lastInning: number): InningSet {
    return (1 << lastInning) - 1;
}

/** Returns the first inning of `set`, as a set. */
export function getFirstInning(set: InningSet): InningSet {
    return set & -set;
}

/** Returns the first inning of `set` and every later inning; empty if `set` is empty. */
export function getInningsFromFirst(set: InningSet): InningSet {
    return -(set & -set);
}

export function dropFirstInnings(set: InningSet, dropCount: number): InningSet {
    let remaining = set;
    for (let index = 0; index < dropCount && remaining !== 0; index++) {
        remaining &= remaining - 1;
    }
    return remaining;
}

export function countInnings(set: InningSet): number {
    let count = 0;
    for (let remaining = set; remaining !== 0; remaining &= remaining - 1) {
        count++;
    }
    return count;
}

export function listInnings(set: InningSet): number[] {
    const innings = [];
    for (let inning = 1; createInningSet(inning) <= set; inning++) {
        if (set & createInningSet(inning)) {
            innings.push(inning);
        }
    }
    return innings;
}

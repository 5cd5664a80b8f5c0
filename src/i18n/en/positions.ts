import type { Position } from '../../domain/positions';

export const positions: Record<Position, string> = {
    P: 'Pitcher',
    C: 'Catcher',
    '1B': 'First base',
    '2B': 'Second base',
    '3B': 'Third base',
    SS: 'Shortstop',
    LF: 'Left field',
    LCF: 'Left center field',
    CF: 'Center field',
    RCF: 'Right center field',
    RF: 'Right field',
    DH: 'Designated hitter',
    EH: 'Extra hitter',
};

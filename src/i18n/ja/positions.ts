import type { positions as english } from '../en/positions';

export const positions: typeof english = {
    P: 'ピッチャー',
    C: 'キャッチャー',
    '1B': 'ファースト',
    '2B': 'セカンド',
    '3B': 'サード',
    SS: 'ショート',
    LF: 'レフト',
    LCF: '左中間',
    CF: 'センター',
    RCF: '右中間',
    RF: 'ライト',
    DH: '指名打者',
    EH: '打撃のみ',
};

import type { history as english } from '../en/history';

export const history: typeof english = {
    title: '変更履歴',
    entry: '履歴 {{seq}}',
    current: '現在',
    alreadyCurrent: '現在のオーダーと同じ内容です',
    restore: 'この時点に戻す',
    unknownChange: 'オーダーを変更',
    loadFailed: '一部の履歴を開けませんでした。',
    limit: '履歴は最新の{{limit}}件まで残ります。',
};

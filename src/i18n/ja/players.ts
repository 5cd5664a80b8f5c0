import type { players as english } from '../en/players';

export const players: typeof english = {
    add: '選手を追加',
    bulkImport: '一括取り込み',
    search: '名前・背番号で検索',
    clearSearch: '検索をクリア',
    empty: { title: '選手がまだいません', message: 'ファイル・テキスト・写真から、名簿をまとめて取り込むこともできます。' },
    emptyTeam: '{{team}}には選手がまだいません',
    noMatch: {
        title: '該当する選手がいません',
        message: '名前や背番号を変えるか、絞り込みを解除してください。',
        action: 'すべての選手を表示',
    },
    form: {
        newTitle: '新しい選手',
        editTitle: '選手を編集',
        name: '名前',
        number: '背番号',
        repeatedNumber: '背番号{{number}}は{{name}}と同じです。このまま保存もできます。',
        positions: '守備位置',
        positionsHint: '最初に選んだ守備位置がメインになります。',
        primaryPosition: 'メインの守備位置：{{position}}',
        bats: '打席',
        throws: '利き腕',
        hands: { none: '未設定', R: '右', L: '左', S: '両' },
        nameReading: 'ふりがな',
        saveAndAdd: '保存して次へ',
        added: '{{name}}を追加しました',
    },
    delete: {
        action: '選手を削除',
        title: '{{name}}を削除しますか？',
        message: '選手名簿と控えから外れます。すでに入っているオーダーには名前が残ります。',
        done: '{{name}}を削除しました',
    },
};

import type { settings as english } from '../en/settings';

export const settings: typeof english = {
    appearance: '表示',
    theme: 'テーマ',
    themes: { system: '自動', light: 'ライト', dark: 'ダーク' },
    language: '言語',
    languages: { system: '自動', en: 'English', ja: '日本語' },
    defaults: '初期設定',
    defaultDh: 'DH制を使う',
    defaultDhDescription: '新しいオーダーをDHありで作成します',
    labelStyle: '印刷時の守備位置の表記',
    labelStyles: { letters: '英字', numbers: '数字', kanji: '漢字' },
    data: 'データ',
    teamsDescription: '追加、名前の変更、ルールの設定',
    backup: 'バックアップ',
    backupDescription: 'ファイルへの保存と読み込み',
    version: 'バージョン {{version}}',
};

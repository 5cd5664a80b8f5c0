import type { validation as english } from '../en/validation';

export const validation: typeof english = {
    required: '入力してください',
    tooLong: '{{maxLength}}文字以内で入力してください',
    jerseyNumber: '数字3桁まで',
};

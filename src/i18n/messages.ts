import type { TFunction } from 'i18next';

import type { EditMessage } from '../domain/lineup';
import { positionSchema } from '../domain/positions';
import type { ChangeDescription } from '../domain/records';

// The domain checks these keys against the translations. A stored key that this version lacks gets the default text.

export function translateChange(t: TFunction, { key, params }: ChangeDescription): string {
    const position = positionSchema.safeParse(params.position).data;
    const positionName = position && t(`positions.${position}`);
    return t(`changes.${key}`, { ...params, positionName, defaultValue: t('history.unknownChange') });
}

export function translateEditMessage(t: TFunction, { key, params }: EditMessage): string {
    return t(`editMessages.${key}`, { ...params, defaultValue: key });
}

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tag } from '../../domain/records';
import { Chip, ChipScroller } from '../common';

interface BenchTagFilterProps {
    tags: Tag[];
    /** Null shows every player. */
    tagId: string | null;
    onChange: (tagId: string | null) => void;
}

export const BenchTagFilter = memo(function BenchTagFilter({ tags, tagId, onChange }: BenchTagFilterProps): ReactElement {
    const { t } = useTranslation();
    return (
        <ChipScroller>
            <Chip role="radio" label={t('common.all')} isSelected={tagId === null} onPress={() => onChange(null)} />
            {tags.map(({ id, name, color }) => (
                <Chip key={id} role="radio" label={name} tagColor={color} isSelected={tagId === id} onPress={() => onChange(id)} />
            ))}
        </ChipScroller>
    );
});

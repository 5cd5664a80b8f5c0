import type { ReactElement } from 'react';

import type { Tag } from '../../domain/records';
import { Chip } from '../common';
import { toggleItem } from '../forms';

interface TagChipsProps {
    tags: Tag[];
    /** The ids of the selected tags. */
    tagIds: string[];
    onChange: (tagIds: string[]) => void;
}

export function TagChips({ tags, tagIds, onChange }: TagChipsProps): ReactElement {
    return (
        <>
            {tags.map(({ id, name, color }) => (
                <Chip
                    key={id}
                    label={name}
                    tagColor={color}
                    isSelected={tagIds.includes(id)}
                    onPress={() => onChange(toggleItem(tagIds, id))}
                />
            ))}
        </>
    );
}

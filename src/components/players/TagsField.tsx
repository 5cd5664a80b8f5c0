import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectTags, useAppSelector } from '../../state';
import { Chip, ChipGroup } from '../common';
import { FormSection, toggleItem } from '../forms';
import { TagSheet } from '../teams/TagSheet';

interface TagsFieldProps {
    tagIds: string[];
    onChange: (tagIds: string[]) => void;
}

export function TagsField({ tagIds, onChange }: TagsFieldProps): ReactElement {
    const { t } = useTranslation();
    const tags = useAppSelector(selectTags);
    const [isCreating, setIsCreating] = useState(false);
    return (
        <FormSection title={t('teams.tags.title')}>
            <ChipGroup>
                {tags.map(({ id, name, color }) => (
                    <Chip
                        key={id}
                        label={name}
                        tagColor={color}
                        isSelected={tagIds.includes(id)}
                        onPress={() => onChange(toggleItem(tagIds, id))}
                    />
                ))}
                <Chip icon="plus" label={t('teams.tags.new')} onPress={() => setIsCreating(true)} />
            </ChipGroup>
            {isCreating && <TagSheet onCreated={({ id }) => onChange([...tagIds, id])} onDismiss={() => setIsCreating(false)} />}
        </FormSection>
    );
}

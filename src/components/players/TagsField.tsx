import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectTags, useAppSelector } from '../../state';
import { Chip, ChipGroup } from '../common';
import { FormSection } from '../forms';
import { TagChips } from '../teams/TagChips';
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
                <TagChips tags={tags} tagIds={tagIds} onChange={onChange} />
                <Chip icon="plus" label={t('teams.tags.new')} onPress={() => setIsCreating(true)} />
            </ChipGroup>
            {isCreating && <TagSheet onCreated={({ id }) => onChange([...tagIds, id])} onDismiss={() => setIsCreating(false)} />}
        </FormSection>
    );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isNameAvailable } from '../../domain/players';
import { getNextTagColor, MAX_TAG_NAME_LENGTH, tagSchema, type Tag } from '../../domain/records';
import { useConfirm } from '../../hooks/useConfirm';
import { useRunOnce } from '../../hooks/useRunOnce';
import { createTag, deleteTag, selectTags, updateTag, useAppDispatch, useAppSelector } from '../../state';
import { Button, TextField } from '../common';
import { FormSection, FormSheet } from '../forms';
import { TagColorPicker } from './TagColorPicker';

interface TagSheetProps {
    /** The tag to edit. Without it, the sheet creates one. */
    tag?: Tag;
    onCreated?: (tag: Tag) => void;
    onDismiss: () => void;
}

export function TagSheet({ tag, onCreated, onDismiss }: TagSheetProps): ReactElement {
    const { t } = useTranslation();
    const runOnce = useRunOnce();
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirm();
    const tags = useAppSelector(selectTags);
    const schema = tagSchema.pick({ color: true }).extend({
        name: tagSchema.shape.name.refine((name) => isNameAvailable(tags, name, tag?.name), t('teams.tags.nameTaken')),
    });
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(schema),
        defaultValues: tag ?? { name: '', color: getNextTagColor(tags.length) },
    });
    const { field: colorField } = useController({ control, name: 'color' });

    const saveTag = handleSubmit(
        runOnce(({ name, color }) => {
            if (tag) {
                dispatch(updateTag(tag.id, { name, color }));
            } else {
                const createdTag = dispatch(createTag(name, color));
                onCreated?.(createdTag);
            }
            onDismiss();
        })
    );

    async function requestDeletion({ id, name }: Tag): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t('teams.tags.deleteTitle', { tag: name }),
            message: t('teams.tags.deleteMessage'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });
        if (isConfirmed) {
            dispatch(deleteTag(id));
            onDismiss();
        }
    }

    return (
        <FormSheet
            title={tag ? t('teams.tags.edit') : t('teams.tags.new')}
            submitLabel={tag ? t('common.save') : t('teams.tags.add')}
            isDirty={formState.isDirty}
            onSubmit={saveTag}
            onDismiss={onDismiss}
        >
            <TextField
                control={control}
                name="name"
                label={t('teams.tags.name')}
                lengthLimit={MAX_TAG_NAME_LENGTH}
                autoFocus={!tag}
            />
            <FormSection title={t('teams.tags.color')}>
                <TagColorPicker value={colorField.value} onChange={colorField.onChange} />
            </FormSection>
            {tag && (
                <Button
                    variant="destructive"
                    icon="trash-can-outline"
                    label={t('teams.tags.delete')}
                    onPress={() => requestDeletion(tag)}
                />
            )}
        </FormSheet>
    );
}

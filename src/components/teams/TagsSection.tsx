import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import type { Tag } from '../../domain/records';
import { selectPlayers, selectTags, useAppSelector } from '../../state';
import { TAG_COLOR_VALUES } from '../../styles/colors';
import { useAppTheme } from '../../styles/theme';
import { Card, Icon, ListRow } from '../common';
import { FormSection } from '../forms';
import { TagSheet } from './TagSheet';

export function TagsSection(): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const tags = useAppSelector(selectTags);
    const players = useAppSelector(selectPlayers);
    const [sheet, setSheet] = useState<{ tag?: Tag } | null>(null);

    return (
        <FormSection title={t('teams.tags.title')} hint={tags.length === 0 ? t('teams.tags.empty') : undefined}>
            <Card>
                {tags.map((tag) => (
                    <Fragment key={tag.id}>
                        <ListRow
                            leading={<Icon name="tag" color={TAG_COLOR_VALUES[tag.color]} />}
                            title={tag.name}
                            description={t('common.playerCount', {
                                count: players.filter(({ tagIds }) => tagIds.includes(tag.id)).length,
                            })}
                            trailing={<Icon name="pencil-outline" size={22} color={colors.onSurfaceVariant} />}
                            onPress={() => setSheet({ tag })}
                        />
                        <Divider />
                    </Fragment>
                ))}
                <ListRow icon="plus" title={t('teams.tags.new')} onPress={() => setSheet({})} />
            </Card>
            {sheet && <TagSheet tag={sheet.tag} onDismiss={() => setSheet(null)} />}
        </FormSection>
    );
}

import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { playerSchema, type Player } from '../../domain/records';
import { SegmentedControl } from '../common';
import { FormSection } from '../forms';

/** Edits the `bats` or `throws` value of the enclosing `FormProvider`. */
export function HandField({ name }: { name: 'bats' | 'throws' }): ReactElement {
    const { t } = useTranslation();
    const { field } = useController<Pick<Player, typeof name>>({ name });
    const label = t(`players.form.${name}`);
    const hands = [null, ...playerSchema.shape[name].unwrap().options];
    const options = hands.map((hand) => ({ value: hand, label: t(`players.form.hands.${hand ?? 'none'}`) }));
    return (
        <FormSection title={label}>
            <SegmentedControl label={label} options={options} value={field.value} onChange={field.onChange} />
        </FormSection>
    );
}

import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { formatIsoDate } from '../../src/i18n/dates';
import type { DatePickerProps } from '../../src/services/deviceTypes';

export function DatePicker({ value, onSelect }: DatePickerProps): ReactElement {
    return (
        <input
            type="date"
            aria-label="Date picker"
            defaultValue={formatIsoDate(value)}
            onChange={({ target }) => target.value && onSelect(parseISO(target.value))}
            style={{ fontSize: 16, padding: 12 }}
        />
    );
}

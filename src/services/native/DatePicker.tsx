import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import { useAppTheme } from '../../styles/theme';
import type { DatePickerProps } from '../deviceTypes';

/** Stays open after `onSelect`, because each turn of the month and year wheel also changes the value. */
function IosDatePicker({ value, onSelect }: DatePickerProps): ReactElement {
    const theme = useAppTheme();
    const language = useLanguage();
    return (
        <DateTimePicker
            mode="date"
            display="inline"
            value={value}
            locale={language}
            themeVariant={theme.dark ? 'dark' : 'light'}
            accentColor={theme.colors.primary}
            onValueChange={(_event, date) => onSelect(date)}
            style={styles.calendar}
        />
    );
}

function AndroidDatePicker(props: DatePickerProps): null {
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode: 'date',
            value: props.value,
            onValueChange: (_event, date) => {
                props.onSelect(date);
                props.onDismiss();
            },
            onDismiss: props.onDismiss,
            onError: props.onDismiss,
        })
    );
    useEffect(() => openDialog(), []);
    return null;
}

/** An inline calendar on iOS and a dialog on Android. */
export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
    calendar: { alignSelf: 'center' },
});

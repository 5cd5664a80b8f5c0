import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from 'react-native-paper';

import { CODE_LENGTH, extractCodeDigits } from '../../domain/share';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACING } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Icon, ScrollPage } from '../common';
import { CodeDigits } from './CodeDigits';

function NotFoundMessage({ code }: { code: string }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const title = t('share.import.notFound');
    useAnnouncement(title);
    return (
        <View role="alert" style={[styles.notFound, { backgroundColor: colors.errorContainer }]}>
            <Icon name="alert-circle-outline" size={20} color={colors.error} />
            <View style={styles.notFoundTexts}>
                <Text variant="titleSmall" style={{ color: colors.error }}>
                    {title}
                </Text>
                <Text variant="bodyMedium">{t('share.import.notFoundHint', { code })}</Text>
            </View>
        </View>
    );
}

interface CodeEntryProps {
    /** The last code that the server did not know. */
    unknownCode?: string;
    /** Called as soon as the last digit is entered. */
    onSubmit: (code: string) => void;
}

export function CodeEntry({ unknownCode, onSubmit }: CodeEntryProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const [digits, setDigits] = useState('');
    const [isFocused, setIsFocused] = useState(false);

    function changeText(text: string): void {
        const newDigits = extractCodeDigits(text);
        setDigits(newDigits);
        if (newDigits.length === CODE_LENGTH) {
            onSubmit(newDigits);
        }
    }

    return (
        <ScrollPage>
            <Text role="heading" variant="headlineSmall" style={styles.heading}>
                {t('share.import.heading')}
            </Text>
            <View>
                <CodeDigits digits={digits} isFocused={isFocused} />
                {/* It has no `maxLength`, which would cut a pasted message before its code. */}
                <TextInput
                    aria-label={t('share.import.codeLabel')}
                    value={digits}
                    onChangeText={changeText}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    inputMode="numeric"
                    autoComplete="off"
                    autoFocus
                    caretHidden
                    style={styles.input}
                />
            </View>
            {unknownCode ? (
                <NotFoundMessage code={unknownCode} />
            ) : (
                <Text variant="bodyLarge" style={[styles.hint, { color: colors.onSurfaceVariant }]}>
                    {t('share.import.hint')}
                </Text>
            )}
        </ScrollPage>
    );
}

const styles = StyleSheet.create({
    heading: { textAlign: 'center', paddingTop: SPACING.sm },
    hint: { textAlign: 'center' },
    // The input covers the tiles so that a long press offers Paste. With an opacity of 0, iOS would send it no touches.
    input: {
        position: 'absolute',
        width: '100%',
        height: '100%',
        color: 'transparent',
        fontSize: 1,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    notFound: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.control },
    notFoundTexts: { flex: 1, gap: 2 },
});

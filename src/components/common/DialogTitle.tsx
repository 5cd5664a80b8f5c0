import { useRef, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useAdapters } from '../../services/adapters';
import { useAppTheme } from '../../styles/theme';

/**
 * The heading of a sheet or dialog. It takes the screen reader's focus, which would otherwise stay on the covered screen.
 * It is not Paper's `Text`, whose ref is not the native view.
 */
export function DialogTitle(props: Pick<TextProps, 'children' | 'numberOfLines'>): ReactElement {
    const { colors, fonts } = useAppTheme();
    const { focusScreenReader } = useAdapters();
    const titleRef = useRef<Text>(null);
    return (
        <Text
            {...props}
            ref={titleRef}
            role="heading"
            // An effect can run before the native view exists.
            onLayout={() => titleRef.current && focusScreenReader(titleRef.current)}
            style={[fonts.headlineSmall, { color: colors.onSurface }]}
        />
    );
}

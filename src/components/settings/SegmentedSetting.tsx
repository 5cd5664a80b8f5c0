import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/metrics';
import { ListRow, SegmentedControl } from '../common';

type SegmentedSettingProps<Value> = ComponentProps<typeof SegmentedControl<Value>> & { description?: string };

export function SegmentedSetting<Value>({ description, ...controlProps }: SegmentedSettingProps<Value>): ReactElement {
    return (
        <View style={styles.setting}>
            <ListRow title={controlProps.label} description={description} style={styles.label} />
            <SegmentedControl {...controlProps} />
        </View>
    );
}

const styles = StyleSheet.create({
    setting: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
    label: { minHeight: 0 },
});

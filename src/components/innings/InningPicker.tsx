import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup, SectionHeader } from '../common';

interface InningPickerProps {
    title: string;
    min: number;
    max: number;
    value: number;
    onChange: (value: number) => void;
}

/** A titled row of the numbers `min` to `max`. */
export function InningPicker({ title, min, max, value, onChange }: InningPickerProps): ReactElement {
    const options = Array.from({ length: max - min + 1 }, (_, index) => min + index);
    return (
        <>
            <SectionHeader title={title} />
            <View role="radiogroup" aria-label={title}>
                <ChipGroup>
                    {options.map((option) => (
                        <Chip
                            key={option}
                            role="radio"
                            label={String(option)}
                            accessibilityLabel={`${title}: ${option}`}
                            isSelected={option === value}
                            onPress={() => onChange(option)}
                        />
                    ))}
                </ChipGroup>
            </View>
        </>
    );
}

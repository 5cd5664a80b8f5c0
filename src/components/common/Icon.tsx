import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ComponentProps, type ReactElement } from 'react';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
    name: IconName;
    color: string;
    size?: number;
}

/** A decorative icon; the control around it carries the accessibility label. */
export const Icon = memo(function Icon({ name, color, size = 24 }: IconProps): ReactElement {
    return <MaterialCommunityIcons aria-hidden name={name} color={color} size={size} />;
});

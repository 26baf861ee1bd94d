import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { tokens } from '@/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
    name: IconName;
    size?: number;
    color?: keyof typeof tokens.color;
}

/** A decorative icon. The control or text beside it carries the label. */
export default memo(function Icon({ name, size = tokens.size.icon, color = 'secondary' }: IconProps) {
    return <Ionicons name={name} size={size} color={tokens.color[color]} aria-hidden />;
});

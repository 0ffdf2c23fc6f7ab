import Feather from '@expo/vector-icons/Feather';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, color, size = 20 }: IconProps) {
  return <Feather name={name} color={color} size={size} aria-hidden />;
}

import { Avatar as PaperAvatar } from 'react-native-paper';

import { fontFamilies } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';
import { getInitials } from '@/lib/format/text';

interface AvatarProps {
  /** Given name first. */
  name: string;
  size?: number;
}

export function Avatar({ name, size = 44 }: AvatarProps) {
  const colors = useColors();
  return (
    <PaperAvatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={colors.primary}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor: colors.tones.primary.container }}
      labelStyle={{ fontFamily: fontFamilies.extraBold, fontSize: size * 0.35, lineHeight: size }}
    />
  );
}

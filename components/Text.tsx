import type { ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import type { ColorName } from '@/constants/colors';
import { typography, type TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

const DEFAULT_COLORS: Record<TextVariant, ColorName> = {
  title: 'heading',
  heading: 'heading',
  subheading: 'heading',
  item: 'heading',
  body: 'text',
  label: 'heading',
  caption: 'secondaryText',
  tag: 'secondaryText',
  overline: 'secondaryText',
};

interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Equal-width digits, for measurements and timers. */
  isTabular?: boolean;
}

export function Text({ variant = 'body', color, isCentered, isTabular, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <PaperText
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: colors[color ?? DEFAULT_COLORS[variant]] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { translate } from '@/lib/i18n';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Turn off in a detail pane, whose list has the back button. */
  hasBackButton?: boolean;
  /** Replaces leaving the screen. */
  onBack?: () => void;
}

/** The header of a pushed screen, with its back button. */
export function ScreenHeader({ title, subtitle, trailing, hasBackButton = true, onBack }: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <Row gap={12}>
      {hasBackButton && (
        <IconButton
          icon="chevron-left"
          label={translate('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <View style={styles.text}>
        <Text
          role="heading"
          variant="subheading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});

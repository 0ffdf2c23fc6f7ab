import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { radii, SCREEN_GUTTER } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { translate } from '@/lib/i18n';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ScreenPortal } from './ScreenPortal';
import { Text } from './Text';

const MAX_DIALOG_WIDTH = 400;

interface ConfirmDialogProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** A safer choice, above the confirm button. */
  children?: ReactNode;
}

/** A question that is open while it is mounted. */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = translate('common.cancel'),
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const styles = useStyles();
  // On iOS, Paper paints an outer layer that takes `width` but not `maxWidth`.
  const width = Math.min(MAX_DIALOG_WIDTH, useWindowDimensions().width - 2 * SCREEN_GUTTER);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <ScreenPortal>
      <Modal
        visible
        onDismiss={onCancel}
        overlayAccessibilityLabel={translate('common.close')}
        style={styles.overlay}
        contentContainerStyle={[styles.dialog, { width }]}
      >
        <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
          <View style={styles.summary}>
            <IconTile icon={icon} tone={isDestructive ? 'critical' : 'primary'} size={56} isRound />
            <Text role="heading" variant="heading" isCentered>
              {title}
            </Text>
            <Text color="secondaryText" isCentered>
              {message}
            </Text>
          </View>
          {children}
          <Button label={confirmLabel} variant={isDestructive ? 'critical' : 'primary'} onPress={onConfirm} />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </ScrollView>
      </Modal>
    </ScreenPortal>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { alignItems: 'center', padding: SCREEN_GUTTER },
  dialog: { maxHeight: '100%', backgroundColor: colors.surface, borderRadius: radii.sheet },
  content: { gap: 12, padding: 24 },
  summary: { alignItems: 'center', gap: 8, marginBottom: 8 },
}));

import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useColors } from '@/hooks/useColors';
import { useIsTablet } from '@/hooks/useIsTablet';
import { translate } from '@/lib/i18n';
import type { CallStream } from '@/services/callTransport';

const SELF_VIEW_BORDER_WIDTH = 4;

export function RemoteVideo({ stream }: { stream: CallStream }) {
  const { VideoView } = useServices().callTransport;
  const colors = useColors();
  const styles = useStyles();
  // Filling the screen crops the picture, and a clinician may need to see its edges.
  const [isCropped, setIsCropped] = useState(true);
  return (
    <View style={styles.remote}>
      <VideoView
        stream={stream}
        accessibilityLabel={translate('visit.remoteVideo')}
        objectFit={isCropped ? 'cover' : 'contain'}
        style={StyleSheet.absoluteFill}
      />
      <Touchable
        aria-label={translate(isCropped ? 'visit.showWholePicture' : 'visit.fillScreen')}
        onPress={() => setIsCropped(!isCropped)}
        style={styles.fitButton}
      >
        <Icon name={isCropped ? 'minimize-2' : 'maximize-2'} size={18} color={colors.onCall} />
      </Touchable>
    </View>
  );
}

export function SelfVideo({ stream, isMirrored }: { stream: CallStream; isMirrored: boolean }) {
  const { VideoView } = useServices().callTransport;
  const styles = useStyles();
  const window = useWindowDimensions();
  const [shortSide, longSide] = useIsTablet() ? [128, 176] : [96, 132];
  const size =
    window.width > window.height
      ? { width: longSide, height: shortSide }
      : { width: shortSide, height: longSide };
  return (
    <View style={size}>
      <VideoView
        stream={stream}
        accessibilityLabel={translate('visit.selfVideo')}
        isSelfView
        isMirrored={isMirrored}
        objectFit="cover"
        style={styles.selfVideo}
      />
      {/* This border covers the video's corners. Clipping them with `overflow` blanks the video on Android. */}
      <View style={styles.selfBorder} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  remote: { flex: 1, alignItems: 'flex-end', justifyContent: 'flex-end' },
  fitButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 12,
    borderRadius: radii.round,
    backgroundColor: colors.backdrop,
  },
  selfVideo: { flex: 1, margin: SELF_VIEW_BORDER_WIDTH },
  selfBorder: {
    ...StyleSheet.absoluteFill,
    borderWidth: SELF_VIEW_BORDER_WIDTH,
    borderRadius: radii.tile,
    borderColor: colors.callControl,
  },
}));

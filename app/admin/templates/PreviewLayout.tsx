import type { FormDefinition } from '@tendline/clinical-rules';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { createStylesHook } from '@/hooks/createStylesHook';
import { translate } from '@/lib/i18n';

import { PaneStack } from './PaneStack';
import { CoveringPreviewPane, PreviewPane } from './PreviewPane';

interface PreviewLayoutProps {
  form: FormDefinition;
  /** The preview goes to this section whenever it changes. */
  sectionKey?: string;
  isSideBySide: boolean;
  /** `previewButton` belongs in the header, and is null while the preview is beside the content. */
  children: (previewButton: ReactNode) => ReactNode;
}

export function PreviewLayout({ form, sectionKey, isSideBySide, children }: PreviewLayoutProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function openPreview() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  const previewButton = (
    <IconButton icon="eye" label={translate('templates.preview.title')} onPress={openPreview} />
  );
  return (
    <View style={styles.panes}>
      <PaneStack
        topPane={
          isOpen &&
          !isSideBySide && (
            <CoveringPreviewPane form={form} sectionKey={sectionKey} onClose={() => setIsOpen(false)} />
          )
        }
      >
        {children(isSideBySide ? null : previewButton)}
      </PaneStack>
      {isSideBySide && (
        <View role="region" aria-label={translate('templates.preview.title')} style={styles.preview}>
          <PreviewPane form={form} sectionKey={sectionKey} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  preview: { width: '44%', borderLeftWidth: 1, borderLeftColor: colors.divider },
}));

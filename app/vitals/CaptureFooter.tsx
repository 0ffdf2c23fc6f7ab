import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useIsReadOnly } from '@/app/organization/queries';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { TextButton } from '@/components/TextButton';
import { useIsSustained } from '@/hooks/useIsSustained';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { translate } from '@/lib/i18n';

import type { VitalsCapture } from './useVitalsCapture';

// A save is usually over sooner, and mounting a spinner would only delay it.
const SPINNER_DELAY_MS = 300;

export function CaptureFooter({ capture }: { capture: VitalsCapture }) {
  const { type, evaluation, saveError, otherFailedType, savingType, savedReadings } = capture;
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const isSaving = savingType !== null;
  const isSlowSave = useIsSustained(isSaving, SPINNER_DELAY_MS);

  return (
    <>
      {saveError && (
        <Banner
          tone="critical"
          icon="alert-circle"
          title={translate('vitals.capture.saveFailed')}
          detail={getErrorMessage(saveError)}
        />
      )}
      {otherFailedType && !saveError && (
        <Banner
          tone="critical"
          icon="alert-circle"
          title={translate('vitals.capture.otherSaveFailed', {
            name: translate(`clinical.vitalAbbreviations.${otherFailedType}`),
          })}
          trailing={
            <TextButton
              label={translate('vitals.capture.show')}
              color="critical"
              onPress={() => capture.selectType(otherFailedType)}
            />
          }
        />
      )}
      <Row gap={12} isWrapping>
        {savedReadings.length > 0 && (
          <Button variant="secondary" label={translate('common.done')} onPress={() => navigation.goBack()} />
        )}
        <Button
          label={translate(saveError ? 'vitals.capture.saveAgain' : 'vitals.capture.save')}
          isDisabled={isReadOnly || isSaving || !capture.hasUnsavedValue(type) || evaluation.error !== null}
          isLoading={isSlowSave}
          onPress={capture.saveReading}
          style={styles.save}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  save: { flexGrow: 1 },
});

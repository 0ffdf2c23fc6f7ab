import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useIsReadOnly } from '@/app/organization/queries';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { TextButton } from '@/components/TextButton';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { translate } from '@/lib/i18n';

import type { VitalsCapture } from './useVitalsCapture';

export function CaptureFooter({ capture }: { capture: VitalsCapture }) {
  const { type, evaluation, saveError, otherFailedType, savingType, savedReadings } = capture;
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();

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
          isDisabled={isReadOnly || !capture.hasUnsavedValue(type) || evaluation.error !== null}
          isLoading={savingType !== null}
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

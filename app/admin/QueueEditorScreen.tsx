import { useState } from 'react';

import { useQueues } from '@/app/calls/queries';
import type { ScreenProps } from '@/app/navigation/routes';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useServices } from '@/context/ServicesContext';
import { translate } from '@/lib/i18n';

import { QueueEditor } from './QueueEditor';

export function QueueEditorScreen({ navigation, route }: ScreenProps<'QueueEditor'>) {
  const { cryptography } = useServices();
  const queuesQuery = useQueues();
  const [queueId] = useState(() => route.params.queueId ?? cryptography.createUuid());

  if (queuesQuery.data) return <QueueEditor queueId={queueId} onSaved={() => navigation.goBack()} />;
  return (
    <Screen header={<ScreenHeader title={translate('queues.title')} />}>
      <QueryBoundary query={queuesQuery}>{() => null}</QueryBoundary>
    </Screen>
  );
}

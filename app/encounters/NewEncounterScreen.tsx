import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { useIsReadOnly } from '@/app/organization/queries';
import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { usePatientSummary } from '@/app/patients/queries';
import { SearchInput } from '@/components/form/SearchInput';
import { GroupLabel } from '@/components/GroupLabel';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateCard } from '@/components/StateCard';
import { useServices } from '@/context/ServicesContext';
import type { FormTemplate } from '@/lib/api/types';
import { translate } from '@/lib/i18n';
import { formatIdentity } from '@/lib/patients/formatPatient';

import { DraftRow } from './drafts/DraftRow';
import { useDraftList } from './drafts/useDraftList';
import { usePublishedTemplates } from './queries';

/** A shorter list fits on one screen, and needs no search. */
const MIN_SEARCHABLE_TEMPLATE_COUNT = 9;

/** Picks a draft to resume, or a form to start. */
export function NewEncounterScreen({ route }: ScreenProps<'NewEncounter'>) {
  const { patientId } = route.params;
  const patientQuery = usePatientSummary(patientId);
  const templatesQuery = usePublishedTemplates();
  const drafts = useDraftList(patientId).filter(({ status }) => status !== 'pending');
  const patient = patientQuery.data;

  return (
    <Screen
      header={
        <ScreenHeader title={translate('forms.picker.title')} subtitle={patient && formatIdentity(patient)} />
      }
      onRefresh={templatesQuery.refetch}
    >
      <ReadOnlyBanner />
      <QueryBoundary query={patientQuery}>
        {() => (
          <>
            {drafts.length > 0 && (
              <>
                <GroupLabel title={translate('forms.picker.drafts')} />
                <ListCard>
                  {drafts.map((draft) => (
                    <DraftRow key={draft.encounterId} draft={draft} isReplacingScreen />
                  ))}
                </ListCard>
              </>
            )}
            <GroupLabel title={translate('forms.picker.templates')} />
            <QueryBoundary query={templatesQuery}>
              {(templates) => <TemplateRows patientId={patientId} templates={templates} />}
            </QueryBoundary>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function TemplateRows({ patientId, templates }: { patientId: string; templates: FormTemplate[] }) {
  const navigation = useNavigation();
  const { cryptography } = useServices();
  const isReadOnly = useIsReadOnly();
  const [searchText, setSearchText] = useState('');
  const matchingTemplates = templates.filter(({ name }) =>
    name.toLowerCase().includes(searchText.trim().toLowerCase()),
  );

  function startForm(templateId: string) {
    const params = { encounterId: cryptography.createUuid(), patientId, templateId, isNew: true };
    navigation.dispatch(StackActions.replace('EncounterForm', params));
  }

  if (templates.length === 0) {
    return (
      <StateCard
        icon="file-text"
        title={translate('forms.picker.emptyTitle')}
        message={translate('forms.picker.emptyMessage')}
      />
    );
  }
  return (
    <>
      {templates.length >= MIN_SEARCHABLE_TEMPLATE_COUNT && (
        <SearchInput label={translate('forms.picker.search')} text={searchText} onChange={setSearchText} />
      )}
      {matchingTemplates.length === 0 ? (
        <StateCard
          icon="search"
          title={translate('forms.picker.noMatchTitle')}
          message={translate('forms.picker.noMatchMessage')}
        />
      ) : (
        <ListCard>
          {matchingTemplates.map(({ id, name, description }) => (
            <ListRow
              key={id}
              leading={<IconTile icon="file-text" tone={isReadOnly ? 'neutral' : 'primary'} />}
              title={name}
              subtitle={description ?? undefined}
              onPress={isReadOnly ? undefined : () => startForm(id)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { translate } from '@/lib/i18n';

import { useEncounter } from '../queries';
import { AmendmentForm, type AmendmentFormProps } from './AmendmentForm';
import { useAmendmentDraft } from './useAmendmentDraft';

/** Amends the newest version, and moves on to a newer one that is signed meanwhile. */
export function AmendEncounterScreen({ route }: ScreenProps<'AmendEncounter'>) {
  const [encounterId, setEncounterId] = useState(route.params.encounterId);
  const query = useEncounter(encounterId);
  const note = query.data;
  if (note?.encounter.nextVersionId) setEncounterId(note.encounter.nextVersionId);

  if (note) return <Amendment key={note.encounter.id} {...note} query={query} />;
  return (
    <Screen header={<ScreenHeader title={translate('encounters.amend.title')} />}>
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </Screen>
  );
}

/** The form, or the way back to the note if this version is the user's amendment. */
function Amendment(props: AmendmentFormProps) {
  const navigation = useNavigation<ScreenProps<'AmendEncounter'>['navigation']>();
  const isFocused = useIsFocused();
  const encounterId = props.encounter.id;
  // The draft is deleted next, so only the first status tells.
  const [isSigned] = useState(useAmendmentDraft(props.encounter) === 'signed');

  // Without the focus, this would also close a visit room that opened above.
  useEffect(() => {
    if (isSigned && isFocused) navigation.popTo('Encounter', { encounterId });
  }, [isSigned, isFocused, navigation, encounterId]);

  return isSigned ? null : <AmendmentForm {...props} />;
}

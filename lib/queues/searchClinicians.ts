import type { User } from '@/lib/api/types';

import { getStateName } from './states';

type SearchableClinician = Pick<User, 'name' | 'credential' | 'licensedStates'>;

function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[\s,-]+/);
}

/** Matches each word of `searchText` to the start of a name, a credential or a licensed state. */
export function searchClinicians<Clinician extends SearchableClinician>(
  clinicians: Clinician[],
  searchText: string,
): Clinician[] {
  const prefixes = splitWords(searchText);
  return clinicians.filter(({ name, credential, licensedStates }) => {
    const words = splitWords(
      [name, credential, ...licensedStates, ...licensedStates.map(getStateName)].join(' '),
    );
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  });
}

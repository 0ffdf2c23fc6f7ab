import { states } from 'states-us';

/** "Ohio" for "OH". An unknown code is returned unchanged. */
export function getStateName(stateCode: string): string {
  return states.find(({ abbreviation }) => abbreviation === stateCode)?.name ?? stateCode;
}

import type { FormDefinition } from '@tendline/clinical-rules';
import type { Encounter } from '../schemas';

/** Everything that the PDF of one signed version shows. */
export interface EncounterDocument {
  encounter: Encounter;
  /** Oldest first, including `encounter` and the versions that superseded it. */
  versions: Encounter[];
  form: FormDefinition;
  organizationName: string;
  facility: { name: string; timezone: string; phone: string | null };
  printedByName: string;
  printedAt: string;
}

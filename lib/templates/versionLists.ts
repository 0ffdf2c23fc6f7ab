import sortBy from 'lodash/sortBy';

import type { Schemas, TemplateFamily } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

export type ListedVersion = Schemas['TemplateSummary'] & { family: TemplateFamily };

const STATUS_ORDER = ['draft', 'published', 'retired'];

/** Each form's draft and published version, or its last version if it has neither. Drafts come first. */
export function getListedVersions(families: TemplateFamily[]): ListedVersion[] {
  const versions = families.flatMap((family) => {
    const activeVersions = [family.draft, family.published].filter((version) => version !== null);
    return (activeVersions.length > 0 ? activeVersions : [family.latest]).map((version) => ({
      ...version,
      family,
    }));
  });
  return sortBy(versions, ({ status }) => STATUS_ORDER.indexOf(status));
}

/** "5 published · 1 draft" */
export function describeVersionCounts(families: TemplateFamily[]): string {
  const draftCount = families.filter(({ draft }) => draft).length;
  return joinDetails(
    translate('templates.list.publishedCount', {
      count: families.filter(({ published }) => published).length,
    }),
    draftCount > 0 && translate('templates.list.draftCount', { count: draftCount }),
  );
}

import type { FormField, FormSection } from '@tendline/clinical-rules';
import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';

import { copyField, sortFields } from './editFields';
import type { KeyGenerator, TemplateContent } from './templateContent';

/** `local` and `remote` were both edited from `base`. */
export interface Versions<Value> {
  base: Value;
  local: Value;
  remote: Value;
}

export interface MergeResult {
  content: TemplateContent;
  /** The labels of fields that both sides changed. Each is followed by a copy of the remote version. */
  duplicatedLabels: string[];
  /** The remote name, description or section titles that a different local edit replaces. */
  replacedTexts: string[];
}

function mapVersions<Value, Result>(versions: Versions<Value>, convert: (value: Value) => Result) {
  return { base: convert(versions.base), local: convert(versions.local), remote: convert(versions.remote) };
}

/** `undefined` is a removed item. An edit wins over a removal, and a local edit over a remote one. */
function mergeValue<Value>({ base, local, remote }: Versions<Value>): Value {
  if (isEqual(local, base)) return remote;
  return local === undefined && !isEqual(remote, base) ? remote : local;
}

function hasConflict<Value>({ base, local, remote }: Versions<Value>): boolean {
  const isRemoved = local === undefined || remote === undefined;
  return !isRemoved && !isEqual(local, base) && !isEqual(remote, base) && !isEqual(local, remote);
}

/** Follows the side that reordered. A key that only the other side has stays behind its predecessor. */
function mergeKeyOrder({ base, local, remote }: Versions<string[]>): string[] {
  const isLocallyReordered = !isEqual(intersection(local, base), intersection(base, local));
  const [primaryKeys, secondaryKeys] = isLocallyReordered ? [local, remote] : [remote, local];
  const keys = [...primaryKeys];
  let previousIndex = -1;
  for (const key of secondaryKeys) {
    if (!keys.includes(key)) keys.splice(previousIndex + 1, 0, key);
    previousIndex = keys.indexOf(key);
  }
  return keys;
}

function pairItems<Item extends { key: string }>(lists: Versions<Item[]>): Versions<Item | undefined>[] {
  const itemsByKey = mapVersions(lists, (items) => keyBy(items, 'key'));
  const keys = mergeKeyOrder(mapVersions(lists, (items) => items.map(({ key }) => key)));
  return keys.map((key) => mapVersions(itemsByKey, (items): Item | undefined => items[key]));
}

function mergeFields(pairs: Versions<FormField | undefined>[], createKey: KeyGenerator): FormField[] {
  return pairs
    .flatMap((pair) => [
      mergeValue(pair),
      hasConflict(pair) && pair.remote ? copyField(pair.remote, createKey()) : undefined,
    ])
    .filter((field) => field !== undefined);
}

/** A removed section stays if the other side added or edited a field in it. */
function mergeSections(pairs: Versions<FormSection | undefined>[], fields: FormField[]): FormSection[] {
  const usedKeys = new Set(fields.map(({ sectionKey }) => sectionKey));
  return pairs
    .map((pair) => {
      const isUsed = pair.base !== undefined && usedKeys.has(pair.base.key);
      return mergeValue(pair) ?? (isUsed ? pair.base : undefined);
    })
    .filter((section) => section !== undefined);
}

/** Combines two admins' edits of one form, by section and by field. */
export function mergeEdits(versions: Versions<TemplateContent>, createKey: KeyGenerator): MergeResult {
  const names = mapVersions(versions, ({ name }) => name);
  const descriptions = mapVersions(versions, ({ description }) => description);
  const sectionPairs = pairItems(mapVersions(versions, ({ sections }) => sections));
  const fieldPairs = pairItems(mapVersions(versions, ({ fields }) => fields));
  const titles = sectionPairs.map((pair) => mapVersions(pair, (section) => section?.title));
  const fields = mergeFields(fieldPairs, createKey);

  return {
    content: sortFields({
      name: mergeValue(names),
      description: mergeValue(descriptions),
      sections: mergeSections(sectionPairs, fields),
      fields,
    }),
    duplicatedLabels: fieldPairs.filter(hasConflict).flatMap(({ local }) => local?.label ?? []),
    replacedTexts: [names, descriptions, ...titles].filter(hasConflict).flatMap(({ remote }) => remote || []),
  };
}

import { useMemo } from 'react';

import { useIsReadOnly } from '@/app/organization/queries';
import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { FormTemplate, TemplateFamily } from '@/lib/api/types';
import { translate } from '@/lib/i18n';
import { describeSize } from '@/lib/templates/describeForm';
import { getOutlineRows } from '@/lib/templates/outlineRows';

import { ListFooter } from '../ListFooter';
import { STATUS_APPEARANCES } from './appearance';
import { Outline } from './outline/Outline';
import { PreviewLayout } from './PreviewLayout';
import { useTemplateFamilies } from './queries';
import { useDraftOpener } from './useDraftOpener';

interface TemplateOverviewProps {
  template: FormTemplate;
  /** Beside the list, which has the back button and leaves no room for the preview. */
  isDetailPane?: boolean;
}

function getEditLabel({ id, status, version }: FormTemplate, family: TemplateFamily | undefined): string {
  // The list of families can still name a draft that was published a moment ago.
  const hasOtherDraft = family?.draft && family.draft.id !== id;
  if (status === 'draft' || hasOtherDraft) return translate('templates.actions.openDraft');
  if (status === 'retired' && !family?.published) return translate('templates.actions.restore');
  return translate('templates.actions.editPublished', { version: (family?.latest.version ?? version) + 1 });
}

/** One version of a form, read-only. */
export function TemplateOverview({ template, isDetailPane = false }: TemplateOverviewProps) {
  const isTablet = useIsTablet();
  const isReadOnly = useIsReadOnly();
  const family = useTemplateFamilies().data?.find(({ id }) => id === template.familyId);
  const { openDraft, isPending, error } = useDraftOpener();
  const rows = useMemo(() => getOutlineRows(template), [template]);
  const { name, description, status, version } = template;

  return (
    <PreviewLayout form={template} isSideBySide={isTablet && !isDetailPane}>
      {(previewButton) => (
        <ScreenFrame
          header={
            <ScreenHeader
              title={name}
              subtitle={describeSize(template)}
              hasBackButton={!isDetailPane}
              trailing={previewButton}
            />
          }
        >
          <Outline
            rows={rows}
            header={
              <>
                {!isDetailPane && <ReadOnlyBanner />}
                <Banner
                  {...STATUS_APPEARANCES[status]}
                  title={translate(`templates.overview.${status}`, { version })}
                  detail={translate(`templates.overview.${status}Detail`)}
                />
                {description ? <Text color="secondaryText">{description}</Text> : null}
              </>
            }
          />
          {!isReadOnly && (
            <ListFooter>
              <ErrorBanner error={error} />
              <Button
                icon="edit-3"
                label={getEditLabel(template, family)}
                isLoading={isPending}
                onPress={() => openDraft(template)}
              />
            </ListFooter>
          )}
        </ScreenFrame>
      )}
    </PreviewLayout>
  );
}

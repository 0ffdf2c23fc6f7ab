import { randomUUID } from 'node:crypto';
import type { FormField } from '@tendline/clinical-rules';
import type { CreateTemplateRequest, FormTemplate } from '../src/templates/schemas';
import type { ApiClient } from './apiClient';

export function buildFormField(overrides: Partial<FormField> = {}): FormField {
  return { key: 'notes', sectionKey: 'main', label: 'Notes', type: 'text', required: false, ...overrides };
}

export function buildTemplateRequest(overrides: Partial<CreateTemplateRequest> = {}): CreateTemplateRequest {
  return {
    name: `Form ${randomUUID()}`,
    sections: [{ key: 'main', title: 'Main' }],
    fields: [buildFormField()],
    ...overrides,
  };
}

export function createDraftTemplate(admin: ApiClient, overrides?: Partial<CreateTemplateRequest>) {
  return admin.post<FormTemplate>('/templates', buildTemplateRequest(overrides));
}

export async function createPublishedTemplate(admin: ApiClient, overrides?: Partial<CreateTemplateRequest>) {
  const { id, revision } = await createDraftTemplate(admin, overrides);
  return admin.post<FormTemplate>(`/templates/${id}/publish`, { revision });
}

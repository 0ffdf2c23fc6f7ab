import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FieldProps } from '@/components/form/Field';
import { pressControl } from '@/test/renderApp';
import { renderNoteForm, typeAnswer } from '@/test/renderNoteForm';
import { buildField } from '@/test/templateBuilders';

const mockRenderedLabels: string[] = [];

// Every type of question renders one `Field`.
jest.mock('@/components/form/Field', () => {
  const { Field } = jest.requireActual<typeof import('@/components/form/Field')>('@/components/form/Field');
  return {
    Field(props: FieldProps & { children: null }) {
      mockRenderedLabels.push(props.label);
      return <Field {...props} />;
    },
  };
});

const FIELDS = [
  buildField('concern', { type: 'text' }),
  buildField('painSite', { type: 'text', showIf: { fieldKey: 'concern', op: 'includes', value: 'pain' } }),
  buildField('spo2', { type: 'vitals', vitalType: 'spo2' }),
  ...Array.from({ length: 297 }, (_, index) => buildField(`item${index}`, { type: 'text' })),
];

/** Each scroll event reports a taller content, as it would after more fields have rendered. */
function scrollToEnd() {
  for (let height = 3_000; height <= 30_000; height += 3_000) {
    const nativeEvent = {
      contentOffset: { y: height - 600 },
      contentSize: { height },
      layoutMeasurement: { height: 600 },
    };
    fireEvent.scroll(screen.getByLabelText('concern'), { nativeEvent });
  }
}

/** The draft exists on the server, so that only typing and its autosave follow. */
async function renderLargeForm() {
  const { api } = await renderNoteForm(FIELDS);
  scrollToEnd();
  await waitFor(() => expect(mockRenderedLabels).toContain('item296'));

  async function typeAndAwaitUpload(text: string) {
    typeAnswer('concern', text);
    await waitFor(() => expect(api.records.encounters[0]?.answers).toEqual({ concern: text }));
    await screen.findByText('Saved');
  }
  await typeAndAwaitUpload('Chest');
  mockRenderedLabels.length = 0;
  return typeAndAwaitUpload;
}

beforeEach(() => {
  mockRenderedLabels.length = 0;
});

test('renders only the edited field of 300, through the autosave and its upload', async () => {
  const typeAndAwaitUpload = await renderLargeForm();

  await typeAndAwaitUpload('Chest tightness');

  expect(mockRenderedLabels).toEqual(['concern']);
});

test('renders only the edited field and the field that it reveals', async () => {
  const typeAndAwaitUpload = await renderLargeForm();

  await typeAndAwaitUpload('Chest pain');

  expect(new Set(mockRenderedLabels)).toEqual(new Set(['concern', 'painSite']));
});

test('renders a required field that the user has not scrolled to, when it stops the section', async () => {
  await renderNoteForm([...FIELDS.slice(0, 60), buildField('last', { required: true })]);

  await pressControl('Review');

  expect(await screen.findByText('Answer this to continue')).toBeOnTheScreen();
});

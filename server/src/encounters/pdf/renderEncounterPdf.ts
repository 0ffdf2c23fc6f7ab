import { isDeepStrictEqual } from 'node:util';
import { getVisibleFields, getVisibleSections, type FormDefinition } from '@tendline/clinical-rules';
import type { Encounter } from '../schemas';
import type { EncounterDocument } from './encounterDocument';
import {
  FLAG_LABELS,
  formatAllergies,
  formatAnswer,
  formatCodeStatus,
  formatDate,
  formatPhoneNumber,
  formatReading,
  formatTime,
  SEX_LABELS,
  VITAL_LABELS,
} from './formatting';
import { CONTENT_WIDTH, PageWriter, type Cell, type PageFrame, type Row } from './PageWriter';

const DETAIL_LABEL_WIDTH = 100;
const QUESTION_WIDTH = 210;
/** A longer name is set smaller, so that the header leaves room on every page. */
const MAX_HEADING_NAME_LENGTH = 60;
const READING_COLUMN_WIDTHS = [82, 138, 62, 146, 88];

function buildParagraph(text: string, style: Cell['style'] = 'body'): Row {
  return [{ text, style, width: CONTENT_WIDTH }];
}

function buildLabelledRow(
  label: string,
  text: string,
  style: Cell['style'] = 'body',
  labelWidth = DETAIL_LABEL_WIDTH,
): Row {
  return [
    { text: collapseWhitespace(label), style: 'label', width: labelWidth },
    { text, style, width: CONTENT_WIDTH - labelWidth },
  ];
}

/** Bounds the height of a name or label, which may contain line breaks. */
function collapseWhitespace(text: string): string {
  return text.replaceAll(/\s+/g, ' ');
}

function formatSignature({ signedByName, signedAt }: Encounter, timezone: string): string {
  return [signedByName, signedAt && formatTime(signedAt, timezone)].join(' · ');
}

function getSupersededNotice({ encounter, versions, facility }: EncounterDocument): string | null {
  const newestVersion = versions.at(-1);
  if (!newestVersion?.signedAt || newestVersion.id === encounter.id) return null;
  const amendedAt = formatTime(newestVersion.signedAt, facility.timezone);
  return `SUPERSEDED. Do not use for care. Version ${newestVersion.version} replaced this note on ${amendedAt}.`;
}

function buildPageFrame(document: EncounterDocument): PageFrame {
  const { encounter, versions, organizationName, facility, printedByName, printedAt } = document;
  const { givenName, familyName, birthDate, mrn } = encounter.patient;
  const buildHeaderRow = (patientText: string, organizationText: string, style: Cell['style']): Row => [
    { text: collapseWhitespace(patientText), style, width: CONTENT_WIDTH * 0.58 },
    { text: collapseWhitespace(organizationText), style, width: CONTENT_WIDTH * 0.42, align: 'right' },
  ];
  const facilityText = facility.phone
    ? `${facility.name} · ${formatPhoneNumber(facility.phone)}`
    : facility.name;
  const patientName = `${familyName}, ${givenName}`;
  const nameStyle = patientName.length > MAX_HEADING_NAME_LENGTH ? 'caption' : 'heading';
  const footerText = [
    'Confidential patient information',
    `Note version ${encounter.version} of ${versions.length}`,
    `Printed ${formatTime(printedAt, facility.timezone)} by ${collapseWhitespace(printedByName)}`,
  ].join(' · ');

  return {
    headerRows: [
      buildHeaderRow(patientName, organizationName, nameStyle),
      buildHeaderRow(`Born ${formatDate(birthDate)} · MRN ${mrn}`, facilityText, 'body'),
    ],
    banner: getSupersededNotice(document),
    buildFooterRow: (pageNumber, pageCount) => [
      { text: footerText, style: 'caption', width: CONTENT_WIDTH - 66 },
      { text: `Page ${pageNumber} of ${pageCount}`, style: 'caption', width: 66, align: 'right' },
    ],
  };
}

function writeOverview(writer: PageWriter, { encounter, facility }: EncounterDocument): void {
  const { templateName, createdByName, createdAt, submittedByName, submittedAt, reason } = encounter;
  const author = `${submittedByName ?? createdByName} · ${formatTime(submittedAt ?? createdAt, facility.timezone)}`;

  writer.writeRow(
    buildParagraph(encounter.version > 1 ? `${templateName} (amended)` : templateName, 'title'),
  );
  writer.writeRow(buildLabelledRow(submittedAt ? 'Submitted by' : 'Started by', author));
  writer.writeRow(buildLabelledRow('Signed by', formatSignature(encounter, facility.timezone)));
  if (reason) writer.writeRow(buildLabelledRow('Reason for call', reason));
}

function writePatient(writer: PageWriter, { patient }: Encounter): void {
  const location = [patient.unit, patient.room && `Room ${patient.room}`].filter(Boolean).join(', ');

  // These are not part of the signed note, and may have changed since.
  writer.writeHeading('Chart at the time of printing');
  writer.writeRow(buildLabelledRow('Code status', formatCodeStatus(patient), 'strong'));
  writer.writeRow(buildLabelledRow('Allergies', formatAllergies(patient), 'strong'));
  if (patient.precautions.length > 0) {
    writer.writeRow(buildLabelledRow('Precautions', patient.precautions.join('; ')));
  }
  writer.writeRow(buildLabelledRow('Sex', SEX_LABELS[patient.sex]));
  if (location) writer.writeRow(buildLabelledRow('Location', location));
}

function writeAnswers(writer: PageWriter, { encounter, form }: EncounterDocument): void {
  // The note of a call may have no answer at all.
  if (Object.keys(encounter.answers).length === 0) return;

  const visibleFields = getVisibleFields(form.fields, encounter.answers);
  for (const section of getVisibleSections(form, encounter.answers)) {
    writer.writeHeading(collapseWhitespace(section.title));
    for (const field of visibleFields.filter(({ sectionKey }) => sectionKey === section.key)) {
      const answer = formatAnswer(field, encounter.answers[field.key], encounter.vitals);
      const row = buildLabelledRow(
        field.label,
        answer ?? '(not answered)',
        answer ? 'body' : 'label',
        QUESTION_WIDTH,
      );
      writer.writeRow(row, { hasRule: true });
    }
  }
}

function buildReadingRow(texts: string[], getStyle: (columnIndex: number) => Cell['style']): Row {
  return READING_COLUMN_WIDTHS.map((width, index) => ({
    text: texts[index] ?? '',
    style: getStyle(index),
    width,
  }));
}

function writeReadings(writer: PageWriter, { encounter, facility }: EncounterDocument): void {
  if (encounter.vitals.length === 0) return;
  const headerRow = buildReadingRow(['Reading', 'Value', 'Flag', 'Taken', 'By'], () => 'caption');

  writer.writeHeading('Readings');
  writer.writeRow(headerRow, { hasRule: true });
  for (const reading of encounter.vitals.toReversed()) {
    const { type, flag, takenAt, takenByName } = reading;
    const measurementTexts = [VITAL_LABELS[type], formatReading(reading), FLAG_LABELS[flag]];
    const row = buildReadingRow(
      [...measurementTexts, formatTime(takenAt, facility.timezone), takenByName],
      (index) => (flag !== 'normal' && index < measurementTexts.length ? 'strong' : 'body'),
    );
    writer.writeRow(row, { hasRule: true, repeatedRow: headerRow });
  }
}

function writeAssessmentAndPlan(writer: PageWriter, encounter: Encounter): void {
  writer.writeHeading('Assessment');
  writer.writeRow(buildParagraph(encounter.assessment ?? ''));
  writer.writeHeading('Plan');
  writer.writeRow(buildParagraph(encounter.plan ?? ''));
}

function writeSignature(writer: PageWriter, { encounter, facility }: EncounterDocument): void {
  writer.writeHeading('Signature');
  const signature = formatSignature(encounter, facility.timezone);
  writer.writeRow(buildParagraph(`Electronically signed by ${signature}`, 'strong'));
}

function getChangedLabels(form: FormDefinition, previous: Encounter, next: Encounter): string[] {
  const changedFields = form.fields.filter(
    ({ key }) => !isDeepStrictEqual(previous.answers[key], next.answers[key]),
  );
  return [
    ...changedFields.map(({ label }) => label),
    ...(previous.assessment === next.assessment ? [] : ['Assessment']),
    ...(previous.plan === next.plan ? [] : ['Plan']),
  ];
}

function writeHistory(writer: PageWriter, { encounter, versions, form, facility }: EncounterDocument): void {
  if (versions.length === 1) return;

  writer.writeHeading('Amendment history');
  for (const [index, version] of versions.entries()) {
    const previous = versions[index - 1];
    const lines = [`${previous ? 'Amended' : 'Signed'} by ${formatSignature(version, facility.timezone)}`];
    if (version.amendmentReason) lines.push(`Reason: ${version.amendmentReason}`);
    if (previous) lines.push(`Changed: ${getChangedLabels(form, previous, version).join('; ')}`);
    const label = `Version ${version.version}${version.id === encounter.id ? ' (this copy)' : ''}`;
    writer.writeRow(buildLabelledRow(label, lines.join('\n'), 'body', 120), { hasRule: true });
  }
}

export function renderEncounterPdf(document: EncounterDocument): Promise<Buffer> {
  // Viewers and mail programs show the metadata, so it names no patient.
  const info = { Title: 'Encounter note', Creator: 'Tendline', CreationDate: new Date(document.printedAt) };
  const writer = new PageWriter(buildPageFrame(document), info);

  writeOverview(writer, document);
  writePatient(writer, document.encounter);
  // Before the answers, because a receiving hospital reads them first.
  writeAssessmentAndPlan(writer, document.encounter);
  writeAnswers(writer, document);
  writeReadings(writer, document);
  writeSignature(writer, document);
  writeHistory(writer, document);
  if (writer.hasCodePoints) {
    const notice =
      'A code in square brackets that starts with U+ is the Unicode number of a character that cannot be printed here. The electronic record has the original text.';
    writer.writeRow(buildParagraph(notice, 'caption'));
  }
  return writer.finish();
}

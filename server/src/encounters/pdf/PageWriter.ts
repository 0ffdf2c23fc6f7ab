import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { convertToPrintableText, FONT_PATHS } from './fonts';

// Lengths are in points, on US Letter paper. Everything is black or dark gray, which a fax keeps legible.
const PAGE_WIDTH = 612;
const MARGIN = 48;
const FOOTER_GAP = 12;
const COLUMN_GAP = 12;
const ROW_PADDING = 3.5;
const HEADING_GAP = 14;
const BANNER_PADDING = 5;
/** A row up to this height moves to the next page whole. A taller one starts where this much fits. */
const UNBROKEN_ROW_HEIGHT = 60;
// pdfkit takes quadratic time to wrap a word that is longer than a line.
const OVERLONG_WORD_PATTERN = /\S{400}(?=\S)/gu;

export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;

const TEXT_STYLES = {
  title: { font: FONT_PATHS.bold, size: 18, color: '#000000' },
  heading: { font: FONT_PATHS.bold, size: 12, color: '#000000' },
  strong: { font: FONT_PATHS.bold, size: 10, color: '#000000' },
  body: { font: FONT_PATHS.regular, size: 10, color: '#000000' },
  label: { font: FONT_PATHS.regular, size: 10, color: '#333333' },
  caption: { font: FONT_PATHS.regular, size: 8.5, color: '#333333' },
};

export interface Cell {
  text: string;
  style: keyof typeof TEXT_STYLES;
  /** Including the gap to the next cell. */
  width: number;
  align?: 'right';
}

/** Only the last cell may be taller than a page. */
export type Row = Cell[];

export interface PageFrame {
  headerRows: Row[];
  /** White on black, below the header. */
  banner: string | null;
  buildFooterRow(pageNumber: number, pageCount: number): Row;
}

/** Writes rows from top to bottom, and frames every page. All text passes through `convertToPrintableText`. */
export class PageWriter {
  /** Whether any text so far had a character that is printed as its code point. */
  hasCodePoints = false;
  private readonly pdf: PDFKit.PDFDocument;

  constructor(
    private readonly frame: PageFrame,
    info: PDFKit.DocumentInfo,
  ) {
    this.pdf = new PDFDocument({
      size: 'LETTER',
      font: FONT_PATHS.regular,
      bufferPages: true,
      lang: 'en-US',
      info,
    });
    const top = this.drawHeader();
    const bottom = MARGIN + this.measureRow(frame.buildFooterRow(1, 1));
    const margins = { top, bottom, left: MARGIN, right: MARGIN };
    this.pdf.options.margins = margins;
    this.pdf.page.margins = { ...margins };
    this.pdf.y = top;
  }

  /** Keeps the heading on the page of the row that follows it. */
  writeHeading(text: string): void {
    const row: Row = [{ text, style: 'heading', width: CONTENT_WIDTH }];
    this.pdf.y += HEADING_GAP;
    this.reserveHeight(this.measureRow(row) + UNBROKEN_ROW_HEIGHT + 3 * ROW_PADDING);
    this.drawRow(row);
    this.pdf.y += 2;
    this.drawRule(0.75, '#000000');
  }

  /** `repeatedRow`, such as a table's header, is written first if `row` begins a new page. */
  writeRow(row: Row, { hasRule = false, repeatedRow }: { hasRule?: boolean; repeatedRow?: Row } = {}): void {
    const leadingCellsHeight = this.measureRow(row.slice(0, -1));
    const unbrokenHeight = Math.max(leadingCellsHeight, Math.min(this.measureRow(row), UNBROKEN_ROW_HEIGHT));
    const isOnNewPage = this.reserveHeight(unbrokenHeight + 2 * ROW_PADDING);
    if (isOnNewPage && repeatedRow) this.writeRow(repeatedRow, { hasRule });

    this.pdf.y += ROW_PADDING;
    this.drawRow(row);
    this.pdf.y += ROW_PADDING;
    if (hasRule) this.drawRule(0.25, '#999999');
  }

  finish(): Promise<Buffer> {
    const pageCount = this.pdf.bufferedPageRange().count;
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      this.pdf.switchToPage(pageIndex);
      const footerTop = this.pdf.page.maxY() + FOOTER_GAP;
      // Text below the bottom margin would start a new page.
      this.pdf.page.margins.bottom = 0;
      if (pageIndex > 0) this.drawHeader();
      this.pdf.y = footerTop;
      this.drawRow(this.frame.buildFooterRow(pageIndex + 1, pageCount));
    }
    this.pdf.end();
    return buffer(this.pdf);
  }

  /** Returns whether that took a new page. */
  private reserveHeight(height: number): boolean {
    if (this.pdf.y + height <= this.pdf.page.maxY()) return false;
    this.pdf.addPage();
    return true;
  }

  /** Returns where the page's content starts. */
  private drawHeader(): number {
    const { headerRows, banner } = this.frame;
    this.pdf.y = MARGIN;
    for (const row of headerRows) this.drawRow(row);
    this.pdf.y += ROW_PADDING;
    this.drawRule(1.5, '#000000');
    if (banner) this.drawBanner(banner);
    return this.pdf.y + 2 * ROW_PADDING;
  }

  private drawBanner(bannerText: string): void {
    const { text, options } = this.prepareCell({ text: bannerText, style: 'strong', width: CONTENT_WIDTH });
    const top = this.pdf.y;
    const height = this.pdf.heightOfString(text, options) + 2 * BANNER_PADDING;
    this.pdf.rect(MARGIN, top, CONTENT_WIDTH, height).fill('#000000');
    this.pdf.fillColor('#FFFFFF').text(text, MARGIN + BANNER_PADDING, top + BANNER_PADDING, options);
    this.pdf.y = top + height;
  }

  private drawRule(lineWidth: number, color: string): void {
    const { y } = this.pdf;
    this.pdf
      .moveTo(MARGIN, y)
      .lineTo(PAGE_WIDTH - MARGIN, y)
      .lineWidth(lineWidth)
      .stroke(color);
  }

  /** Selects the cell's font, and returns the arguments with which to measure or draw it. */
  private prepareCell({ text, style, width, align }: Cell) {
    const { font, size } = TEXT_STYLES[style];
    this.pdf.font(font, size);
    const printable = convertToPrintableText(text);
    this.hasCodePoints ||= printable.hasCodePoints;
    return {
      text: printable.text.replaceAll(OVERLONG_WORD_PATTERN, '$&\n'),
      options: { width: align === 'right' ? width : width - COLUMN_GAP, align },
    };
  }

  private measureRow(row: Row): number {
    const heights = row.map((cell) => {
      const { text, options } = this.prepareCell(cell);
      return this.pdf.heightOfString(text, options);
    });
    return Math.max(0, ...heights);
  }

  private drawRow(row: Row): void {
    const { page, y: top } = this.pdf;
    let left = MARGIN;
    let bottom = top;
    for (const cell of row) {
      const { text, options } = this.prepareCell(cell);
      this.pdf.fillColor(TEXT_STYLES[cell.style].color).text(text, left, top, options);
      bottom = this.pdf.page === page ? Math.max(bottom, this.pdf.y) : this.pdf.y;
      left += cell.width;
    }
    this.pdf.y = bottom;
  }
}

import { formatCount, joinDetails } from '@worksprig/core/common';
import { drawLine, type LineStyle } from '../../../platform/fonts';
import { formatUtc } from '../formatUtc';
import type { Canvas } from './canvas';
import { buildDrawing, fitDrawing } from './drawings';
import type { AuditedSigner, AuditTrail } from './types';
import { wrapText } from './wrapText';

// A4, in points.
const PAGE_WIDTH = 595.28;
const PAGE_HEIGHT = 841.89;
const MARGIN = 48;
const CONTENT_RIGHT = PAGE_WIDTH - MARGIN;
const CONTENT_BOTTOM = PAGE_HEIGHT - 72;
const VALUE_LEFT = MARGIN + 112;
const SIGNATURE_SIZE = { width: 140, height: 44 };
const SIGNATURE_PADDING = 6;
const SIGNER_MIN_HEIGHT = 170;
const LINE_HEIGHT = 1.45;

const BRAND_COLOR = '#00A950';
const RULE_COLOR = '#E5E7EB';

type TextStyle = LineStyle & { color: string };

const STYLES = {
  title: { fontName: 'Inter-Bold', fontSize: 22, color: '#111827' },
  section: { fontName: 'Inter-Bold', fontSize: 12, color: '#007A3D' },
  name: { fontSize: 13, color: '#111827' },
  value: { fontSize: 9, color: '#111827' },
  label: { fontSize: 9, color: '#5F6673' },
  footer: { fontSize: 8, color: '#5F6673' },
} satisfies Record<string, TextStyle>;

/** Writes from top to bottom, and starts a new page where one is full. */
class TrailWriter {
  private y = CONTENT_BOTTOM;

  constructor(private readonly canvas: Canvas) {}

  reserveHeight(height: number): void {
    if (this.y + height > CONTENT_BOTTOM) {
      this.canvas
        .addPage({ size: [PAGE_WIDTH, PAGE_HEIGHT], margin: 0 })
        .rect(0, 0, PAGE_WIDTH, 6)
        .fill(BRAND_COLOR);
      this.y = MARGIN;
    }
  }

  writeText(
    text: string,
    style: TextStyle,
    left = MARGIN,
    right = CONTENT_RIGHT,
  ): void {
    for (const line of wrapText(text, right - left, style)) {
      this.reserveHeight(style.fontSize * LINE_HEIGHT);
      this.drawLineAtCursor(line, style, left);
      this.y += style.fontSize * LINE_HEIGHT;
    }
    this.y += 4;
  }

  writeRow(label: string, value: string, right?: number): void {
    this.reserveHeight(STYLES.label.fontSize * LINE_HEIGHT);
    this.drawLineAtCursor(label, STYLES.label, MARGIN);
    this.writeText(value, STYLES.value, VALUE_LEFT, right);
  }

  writeRule(): void {
    this.canvas
      .moveTo(MARGIN, this.y + 4)
      .lineTo(CONTENT_RIGHT, this.y + 4)
      .lineWidth(0.75)
      .stroke(RULE_COLOR);
    this.y += 14;
  }

  writeSection(title: string, minHeight: number): void {
    this.y += 16;
    this.reserveHeight(minHeight);
    this.writeText(title, STYLES.section);
  }

  /** Draws at the right margin without moving the cursor. Returns the right limit for text beside it. */
  drawSignature({ mark }: AuditedSigner): number {
    const width = SIGNATURE_SIZE.width + 2 * SIGNATURE_PADDING;
    const height = SIGNATURE_SIZE.height + 2 * SIGNATURE_PADDING;
    const left = CONTENT_RIGHT - width;
    this.canvas
      .roundedRect(left, this.y, width, height, 6)
      .lineWidth(0.75)
      .stroke(RULE_COLOR);
    this.canvas
      .save()
      .translate(left + SIGNATURE_PADDING, this.y + SIGNATURE_PADDING);
    const drawing = buildDrawing(mark, SIGNATURE_SIZE);
    drawing.draw(this.canvas.transform(...fitDrawing(drawing, SIGNATURE_SIZE)));
    this.canvas.restore();
    return left - 12;
  }

  private drawLineAtCursor(text: string, style: TextStyle, x: number): void {
    drawLine(this.canvas.fillColor(style.color), text, {
      ...style,
      x,
      baselineY: this.y + style.fontSize,
    });
  }
}

function writeSigner(writer: TrailWriter, signer: AuditedSigner): void {
  writer.reserveHeight(SIGNER_MIN_HEIGHT);
  writer.writeRule();
  const right = writer.drawSignature(signer);
  writer.writeText(signer.name, STYLES.name, MARGIN, right);
  writer.writeRow('Email', signer.email, right);
  writer.writeRow('Signed', formatUtc(signer.signedAt), right);
  writer.writeRow('IP address', signer.ipAddress ?? 'Not recorded', right);
  const method = signer.mark.type === 'strokes' ? 'Drawn' : 'Typed';
  const channel =
    signer.channel === 'link'
      ? 'through a one-time link emailed to this address'
      : 'while signed in to Worksprig with this address';
  writer.writeRow('Signature', `${method}, ${channel}`);
  writer.writeRow('Device', signer.userAgent || 'Not recorded');
  writer.writeRow('Consent', `“${signer.consentWording}”`);
}

function drawFooters(canvas: Canvas, trail: AuditTrail): void {
  const pageCount = canvas.bufferedPageRange().count;
  const style = { ...STYLES.footer, baselineY: PAGE_HEIGHT - 40 };
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    canvas.switchToPage(pageIndex);
    canvas.fillColor(style.color);
    drawLine(canvas, `Verify this file at ${trail.verificationUrl}`, {
      ...style,
      x: MARGIN,
    });
    drawLine(canvas, `Audit trail, page ${pageIndex + 1} of ${pageCount}`, {
      ...style,
      x: CONTENT_RIGHT,
      align: 'right',
    });
  }
}

export function drawAuditTrail(
  canvas: Canvas,
  trail: AuditTrail,
  originalPageCount: number,
): void {
  const writer = new TrailWriter(canvas);
  writer.writeText('Audit trail', STYLES.title);
  writer.writeText(
    'A record of the simple electronic signatures that Worksprig collected for this document.',
    STYLES.label,
  );
  writer.writeRule();
  writer.writeRow('Agreement', trail.title);
  writer.writeRow('Reference', trail.agreementId);
  writer.writeRow('Sent by', `${trail.senderName}, ${trail.workspaceName}`);
  writer.writeRow('Completed', formatUtc(trail.completedAt));
  writer.writeRow(
    'Original file',
    joinDetails(trail.fileName, formatCount(originalPageCount, 'page')),
  );
  writer.writeRow('Original SHA-256', trail.originalSha256);
  if (trail.hasDigitalSignature) {
    writer.writeRow(
      'Earlier signature',
      'The original has a digital signature, which is valid only there. It is attached unchanged to this file as original.pdf.',
    );
  }

  writer.writeSection('Signers', SIGNER_MIN_HEIGHT + 24);
  trail.signers.forEach(signer => writeSigner(writer, signer));

  writer.writeSection('History', 72);
  writer.writeRule();
  for (const { createdAt, description, ipAddress } of trail.events) {
    writer.writeRow(
      formatUtc(createdAt),
      joinDetails(description, ipAddress && `IP ${ipAddress}`),
    );
  }
  drawFooters(canvas, trail);
}

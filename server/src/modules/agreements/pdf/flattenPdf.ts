import {
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  PdfRef,
  type PDF,
  type PDFForm,
} from '@libpdf/core';
import type { PlacedMark } from './types';

type AcroForm = ReturnType<PDFForm['acroForm']>;
type FormField = ReturnType<AcroForm['getFields']>[number];

const READ_ONLY_FLAG = 1;
const MAX_FIELD_DEPTH = 32;
const MIN_UNCLIPPED_HEIGHT = 16;
const NON_ASCII_PATTERN = /\P{ASCII}/u;

function findRootField(pdf: PDF, ref: PdfRef, depth = 0): PdfRef {
  const field = pdf.getObject(ref);
  const parentRef = field instanceof PdfDict && field.getRef('Parent');
  return parentRef && depth < MAX_FIELD_DEPTH
    ? findRootField(pdf, parentRef, depth + 1)
    : ref;
}

/**
 * Viewers show the widgets that each page lists, while libpdf flattens those that the form
 * lists. Merged and split PDFs often disagree, so the form is rebuilt from the pages.
 */
function loadFormFromPages(pdf: PDF): PDFForm | null {
  const resolve = (ref: PdfRef) => pdf.getObject(ref);
  const rootFields = new Set<PdfRef>();
  for (const page of pdf.getPages()) {
    const annotations = page.dict.getArray('Annots', resolve) ?? new PdfArray();
    annotations.toArray().forEach((entry, index) => {
      const annotation = annotations.at(index, resolve);
      if (!(annotation instanceof PdfDict)) {
        return;
      }
      // libpdf removes a flattened annotation only when it is an indirect object.
      const ref = entry instanceof PdfRef ? entry : pdf.register(annotation);
      annotations.set(index, ref);
      if (annotation.getName('Subtype', resolve)?.value === 'Widget') {
        annotation.set('P', page.ref);
        rootFields.add(findRootField(pdf, ref));
      }
    });
  }
  const formDict =
    pdf.getCatalog().getDict('AcroForm', resolve) ?? new PdfDict();
  formDict.set('Fields', new PdfArray([...rootFields]));
  pdf.getCatalog().set('AcroForm', formDict);
  return pdf.getForm();
}

function generateAppearance(form: AcroForm, field: FormField): void {
  // libpdf skips read-only fields.
  if (field.isReadOnly()) {
    field.getDict().set('Ff', PdfNumber.of(field.flags - READ_ONLY_FLAG));
  }
  form.updateFieldAppearance(field);
}

/** A form's own fonts rarely encode more than ASCII, and libpdf clips text in a low widget. */
function canGenerateAppearance(field: FormField, text: string): boolean {
  return (
    !NON_ASCII_PATTERN.test(text) &&
    field.getWidgets().every(widget => widget.height >= MIN_UNCLIPPED_HEIGHT)
  );
}

function convertToMarks(
  pdf: PDF,
  field: FormField,
  text: string,
): PlacedMark[] {
  return field
    .getWidgets()
    .filter(
      widget => !widget.isHidden() && widget.width > 0 && widget.height > 0,
    )
    .flatMap(
      ({
        dict,
        pageRef,
        rect: [left, bottom],
        width,
        height,
      }): PlacedMark[] => {
        dict.delete('AP');
        const pageIndex = pdf
          .getPages()
          .findIndex(page => page.ref === pageRef);
        const mark = { type: 'text', text } as const;
        return pageIndex < 0
          ? []
          : [
              {
                pageIndex,
                width,
                height,
                mark,
                matrix: [1, 0, 0, 1, left, bottom],
              },
            ];
      },
    );
}

function prepareCheckbox(form: AcroForm, field: FormField): void {
  const widgetsWithoutState = field
    .getWidgets()
    .filter(widget => !widget.appearanceState || !widget.hasNormalAppearance());
  if (widgetsWithoutState.some(widget => !widget.hasNormalAppearance())) {
    generateAppearance(form, field);
  }
  for (const widget of widgetsWithoutState) {
    const isChecked = (widget.appearanceState ?? field.getValue()) !== 'Off';
    widget.dict.set(
      'AS',
      PdfName.of((isChecked && widget.getOnValue()) || 'Off'),
    );
  }
}

/** Makes the value of `field` visible. Returns the marks that the caller must draw for it. */
function prepareField(
  pdf: PDF,
  form: AcroForm,
  field: FormField,
  hasStaleAppearances: boolean,
): PlacedMark[] {
  if (field.type === 'checkbox') {
    prepareCheckbox(form, field);
    return [];
  }
  const text = String(field.getValue() ?? '');
  const hasAppearance = field
    .getWidgets()
    .every(widget => widget.hasNormalAppearance());
  if (!text || (hasAppearance && !hasStaleAppearances)) {
    return [];
  }
  if (field.type !== 'radio' && !canGenerateAppearance(field, text)) {
    return convertToMarks(pdf, field, text);
  }
  generateAppearance(form, field);
  return [];
}

/** Turns form fields and annotations into page content, and keeps links. `formMarks` remain to be drawn. */
export function flattenPdf(pdf: PDF): {
  formMarks: PlacedMark[];
  hasDigitalSignature: boolean;
} {
  pdf.removeProtection({ ignorePermissions: true });
  for (const { dict } of pdf.getPages()) {
    const contents = dict.getArray('Contents', ref => pdf.getObject(ref));
    if (contents) {
      // libpdf's annotation flattener mistakes an indirect array for a single stream.
      dict.set('Contents', new PdfArray(contents.toArray()));
    }
  }

  const form = loadFormFromPages(pdf);
  if (!form) {
    throw new Error(
      'getForm returned null although the catalog has an AcroForm entry',
    );
  }
  const acroForm = form.acroForm();
  const { needAppearances } = acroForm;
  const hasDigitalSignature = form
    .getSignatureFields()
    .some(field => field.isSigned());
  const formMarks = acroForm
    .getFields()
    .flatMap(field => prepareField(pdf, acroForm, field, needAppearances));
  form.flatten();
  pdf.flattenAnnotations();
  // Both hold signatures over the original bytes, which viewers would report as broken.
  pdf.getCatalog().delete('Perms');
  pdf.getCatalog().delete('DSS');
  return { formMarks, hasDigitalSignature };
}

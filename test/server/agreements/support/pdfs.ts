import {
  PDF,
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  PdfString,
} from '@libpdf/core';

function buildNumberArray(numbers) {
  return new PdfArray(numbers.map(number => PdfNumber.of(number)));
}

/** A form field with a value but no appearance stream. A boolean `value` makes a checkbox. */
function buildWidget({ name, value, rect, isReadOnly }) {
  const isCheckbox = typeof value === 'boolean';
  return PdfDict.of({
    Subtype: PdfName.of('Widget'),
    FT: PdfName.of(isCheckbox ? 'Btn' : 'Tx'),
    T: PdfString.fromString(name),
    V: isCheckbox
      ? PdfName.of(value ? 'Yes' : 'Off')
      : PdfString.fromString(value),
    DA: PdfString.fromString('/Helv 12 Tf 0 g'),
    Ff: PdfNumber.of(isReadOnly ? 1 : 0),
    Rect: buildNumberArray(rect),
  });
}

/** Pages of 600 by 800 points, each with one line of text at the bottom. */
export async function buildPdf({
  pageCount = 1,
  rotation = 0,
  cropBox,
  widgets = [],
  isFormListed = true,
} = {}) {
  const pdf = PDF.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const page = pdf.addPage({ width: 600, height: 800 });
    page.drawText(`Terms, page ${pageNumber}`, { x: 250, y: 20, size: 12 });
    page.setRotation(rotation);
    if (cropBox) {
      page.dict.set('CropBox', buildNumberArray(cropBox));
    }
  }
  const widgetRefs = widgets.map(widget => pdf.register(buildWidget(widget)));
  pdf.getPage(0).dict.set('Annots', new PdfArray(widgetRefs));
  if (widgets.length > 0 && isFormListed) {
    pdf
      .getCatalog()
      .set('AcroForm', PdfDict.of({ Fields: new PdfArray(widgetRefs) }));
  }
  return Buffer.from(await pdf.save());
}

import { act, fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '@worksprig/core/client';
import { FIXTURE_CONTACT } from '../../../dev/app/fixtures';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const id = '0190a000-0000-7000-8000-000000000001';
const fileId = '0190a000-0000-7000-8000-000000000002';
const createdAt = '2027-03-09T09:00:00.000Z';
const COUNTS = {
  created: 0,
  updated: 0,
  repeated: 0,
  skipped: 0,
  keptOptOuts: 0,
  mailable: 0,
};
const DRAFT = {
  ...COUNTS,
  id,
  status: 'draft',
  fileId,
  fileName: 'list.csv',
  encoding: 'utf-8',
  columns: ['Mail', 'Firm'],
  mapping: { email: ['Mail'] },
  suppressionColumns: [],
  rowCount: null,
  hasSkippedRowsFile: false,
  error: null,
  createdAt,
};
const RUNNING = { ...DRAFT, status: 'running', rowCount: 4000, created: 1000 };
const DONE = {
  ...DRAFT,
  status: 'done',
  updated: 1,
  keptOptOuts: 1,
  hasSkippedRowsFile: true,
};
const PREVIEW = {
  ...COUNTS,
  created: 1,
  skipped: 1,
  isWholeFile: true,
  columns: [],
  ambiguousDate: null,
  contacts: [FIXTURE_CONTACT],
  skippedRows: [{ rowNumber: 3, reason: 'Invalid email address' }],
};
const FIXTURES = {
  files_upload: {
    id: fileId,
    name: 'list.csv',
    kind: 'data',
    contentType: 'text/csv',
    size: 10,
    width: null,
    height: null,
    pages: null,
    createdAt,
  },
  contact_imports_create: DRAFT,
  contact_imports_get: DRAFT,
  contact_imports_preview: PREVIEW,
  contact_imports_start: RUNNING,
};

function renderImport(fixtures) {
  return renderApp(`contact-imports/${id}`, {
    fixtures: { ...FIXTURES, ...fixtures },
  });
}

async function chooseFile(fixtures) {
  const app = await renderApp('contact-imports', {
    fixtures: { ...FIXTURES, ...fixtures },
  });
  app.services.files.pickDocument.mockResolvedValue({ name: 'list.csv' });
  await pressButton('Choose a file');
  return app;
}

async function pickOption(label, value) {
  const picker = await screen.findByLabelText(label);
  await act(async () => fireEvent(picker, 'change', value));
}

test('choosing a file leads to its preview', async () => {
  await chooseFile();

  expect(
    await screen.findByText('2 rows: 1 new · 1 to skip'),
  ).toBeOnTheScreen();
});

test('an undecodable file is read again in the picked encoding', async () => {
  const app = await chooseFile({
    contact_imports_create() {
      throw new ApiError({
        status: 422,
        code: 'undecodable_text',
        detail: 'Not UTF-8.',
      });
    },
  });

  await pickOption('Text encoding', 'windows-1251');
  await pressButton('Read again');

  expect(app.getInputs('contact_imports_create')).toEqual([
    { fileId },
    { fileId, encoding: 'windows-1251' },
  ]);
});

test('choosing a file is disabled offline', async () => {
  await renderApp('contact-imports', { isConnected: false });

  expect(
    await screen.findByRole('button', { name: 'Choose a file' }),
  ).toBeDisabled();
});

test('an import does not start without a consent source', async () => {
  const app = await renderImport();

  await pressButton('Start import');

  expect(screen.getByText(/A consent source is required/)).toBeOnTheScreen();
  expect(app.getInputs('contact_imports_start')).toEqual([]);
});

test('an import starts with the chosen columns and consent', async () => {
  const app = await renderImport();

  await pickOption('Import Firm as', 'custom:Firm');
  await enterText('Consent source', 'Fair');
  await pressButton('Opted in', 'radio');
  await pressButton('Start import');

  expect(app.getInputs('contact_imports_start')).toMatchObject([
    {
      mapping: { email: ['Mail'], customFields: { Firm: ['Firm'] } },
      fill: { consent: 'opted_in', consentSource: 'Fair' },
    },
  ]);
});

test('an ambiguous date is asked about, with no order preselected', async () => {
  await renderImport({
    contact_imports_preview: { ...PREVIEW, ambiguousDate: '01/02/2024' },
  });

  await screen.findByText('How should 01/02/2024 be read?');

  expect(
    screen.queryByRole('radio', { name: /first/, checked: true }),
  ).toBeNull();
});

test('a running import opens from the list with its progress', async () => {
  await renderApp('contact-imports', {
    fixtures: {
      contact_imports_list: { items: [RUNNING], nextCursor: null },
      contact_imports_get: RUNNING,
    },
  });

  await pressButton(/list\.csv/);

  expect(
    await screen.findByLabelText('Import progress'),
  ).toHaveAccessibilityValue({ now: 25 });
});

test('the summary says that an opt-out was kept', async () => {
  await renderImport({ contact_imports_get: DONE });

  expect(await screen.findByText('1 opt-out was kept')).toBeOnTheScreen();
});

test('the summary downloads the skipped rows', async () => {
  const app = await renderImport({ contact_imports_get: DONE });

  await pressButton('Download skipped rows');

  expect(app.getInputs('contact_imports_skipped_rows')).toEqual([{ id }]);
});

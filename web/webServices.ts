import { createHttpClient } from '@worksprig/core/client';
import { generateId } from '../src/api/generateId';
import type { Services } from '../src/services/services';
import { appearance } from './appearance';
import { DateTimeInput } from './DateTimeInput';
import { desktop } from './desktop';
import { getDeviceName } from './deviceName';
import { files } from './files';
import { IconGlyph } from './IconGlyph';
import { keepScreenAwake } from './keepScreenAwake';
import { network } from './network';
import { notifications } from './notifications';
import { OptionPicker } from './OptionPicker';
import { PagePreview } from './PagePreview';
import { passkeys } from './passkeys';
import { sharing } from './sharing';

export function createWebServices(): Services {
  return {
    ...createHttpClient({
      serverUrl: window.location.origin,
      deviceName: getDeviceName(),
      generateId,
    }),
    appearance,
    crashReporter: { recordError: error => console.error(error) },
    desktop,
    files,
    keepScreenAwake,
    network,
    notifications,
    passkeys,
    runExclusive: async (name, task) => navigator.locks.request(name, task),
    sharing,
    DateTimeInput,
    IconGlyph,
    OptionPicker,
    PagePreview,
  };
}

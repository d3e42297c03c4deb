import { registerApp } from './phone/registerApp';
import { createPhoneServices } from './phone/phoneServices';

// Babel inlines this value when the release bundle is built.
const serverUrl = process.env.WORKSPRIG_SERVER_URL;

if (!serverUrl?.startsWith('https://')) {
  throw new Error(
    'WORKSPRIG_SERVER_URL must be an https URL when the release bundle is built',
  );
}

registerApp(createPhoneServices(serverUrl.replace(/\/$/, '')));

import { NativeModules } from 'react-native';
import { createPhoneServices } from '../../phone/phoneServices';
import { registerApp } from '../../phone/registerApp';
import { addStandIns } from '../app/standIns';

const DEV_SERVER_PORT = 3000;
// Set to '', '409', '402' or 'timeout' to run on the fixture client.
const FIXTURE_MODE: string | null = null;

// `npm run dev` runs on the same computer as Metro.
const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
const serverUrl = bundleUrl.replace(
  /^(https?:\/\/[^:/]+).*/,
  `$1:${DEV_SERVER_PORT}`,
);

registerApp(addStandIns(createPhoneServices(serverUrl), FIXTURE_MODE));

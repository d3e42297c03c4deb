import { createDevServices } from '../../../dev/server/devServices';
import { parseSettings } from '../../../server/src/platform/settings';
import { startServer } from '../../../server/src/server';

const settings = parseSettings(process.env);
process.on('disconnect', () => process.exit());
await startServer(settings, createDevServices(settings));
process.send?.('ready');

import { ADMIN_COMMANDS } from './flows/adminCommands';
import { ProblemError } from './platform/errors';
import { loadEnvironmentFile, parseSettings } from './platform/settings';
import { runEntryPoint, StartupError } from './platform/startup';
import { openContext } from './server';
import { createServices } from './services';

runEntryPoint(async () => {
  const [commandName, ...values] = process.argv.slice(2);
  const command = ADMIN_COMMANDS.find(({ name }) => name === commandName);
  if (command?.parameterNames.length !== values.length) {
    const usageLines = ADMIN_COMMANDS.map(
      ({ name, parameterNames }) =>
        `  npm run admin -- ${[name, ...parameterNames].join(' ')}`,
    );
    throw new StartupError(['Usage:', ...usageLines].join('\n'));
  }

  loadEnvironmentFile();
  const settings = parseSettings(process.env);
  const { context, stop } = await openContext(
    settings,
    createServices(settings),
  );
  try {
    console.log(await command.run(context, values));
  } catch (error) {
    if (error instanceof ProblemError) {
      const [parameterName] = Object.keys(error.problem.errors ?? {});
      throw new StartupError(
        parameterName ? `${parameterName}: ${error.message}` : error.message,
      );
    }
    throw error;
  } finally {
    await stop();
  }
});

import { EMULATOR_VARIABLES } from './adminApp';
import { spawnAsService } from './childProcess';
import { areEmulatorsRunning, buildFunctions, startEmulators } from './emulators';
import { runServices } from './serviceRunner';

void runServices(async ({ signal, addService }) => {
  const [command, ...commandArguments] = process.argv.slice(2);
  if (!command) throw new Error('Usage: tsx dev/server/runWithEmulators.ts COMMAND [ARGUMENT...]');

  if (await areEmulatorsRunning()) {
    // The running emulator watches the build output and reloads it.
    buildFunctions();
  } else {
    console.log('Starting the Firebase emulators…');
    addService(await startEmulators(signal));
  }
  addService(await spawnAsService(command, commandArguments, EMULATOR_VARIABLES));
});

// Runs the seeds in its arguments on a server and database of its own, and sends each result to main.ts.
import {startQuietServer} from '../aeat/submissionSetup.ts';
import {runSimulation} from './runSimulation.ts';

// After Ctrl+C, main.ts exits. The worker finishes its run, so that it can drop its database.
process.on('SIGINT', () => {});

const server = await startQuietServer();
try {
  for (const seed of process.argv.slice(2)) {
    const result = await runSimulation(server, Number(seed));
    if (!process.connected) {
      break;
    }
    process.send!(result);
  }
} finally {
  await server.stop();
}

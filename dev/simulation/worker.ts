// Runs the seeds in its arguments on a server and database of its own, and sends each result to main.ts.
import {startQuietServer} from '../aeat/submissionSetup.ts';
import {runSimulation} from './runSimulation.ts';

const server = await startQuietServer();
try {
  for (const seed of process.argv.slice(2)) {
    process.send!(await runSimulation(server, Number(seed)));
  }
} finally {
  await server.stop();
}

import {execFile, type ExecFileOptions} from 'node:child_process';
import {chown, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {findFreePort} from '../testing/findFreePort.ts';

const NOBODY_ID = 65_534;

const runProgram = promisify(execFile);

interface PrivateCluster {
  databaseUrl: string;
  start(): Promise<void>;
  /** Stops without a checkpoint, so the next start runs crash recovery. */
  crash(): Promise<void>;
  remove(): Promise<void>;
}

/** Runs a program of the installed PostgreSQL, such as `pg_dump`, and returns its standard output. */
export async function runPostgresTool(name: string, args: string[], options: ExecFileOptions = {}): Promise<string> {
  const {stdout: binaryDirectory} = await runProgram('pg_config', ['--bindir']);
  const {stdout} = await runProgram(join(binaryDirectory.trim(), name), args, {...options, encoding: 'utf8'});
  return stdout;
}

/** Starts a PostgreSQL cluster in a temporary directory, which a test can stop without affecting any other. */
export async function startPrivateCluster(): Promise<PrivateCluster> {
  const directory = await mkdtemp(join(tmpdir(), 'trajin-postgres-'));
  const port = await findFreePort('127.0.0.1');
  const options: ExecFileOptions = {cwd: directory};
  // PostgreSQL refuses to run as root.
  if (process.getuid?.() === 0) {
    await chown(directory, NOBODY_ID, NOBODY_ID);
    Object.assign(options, {uid: NOBODY_ID, gid: NOBODY_ID});
  }

  async function controlCluster(...args: string[]): Promise<void> {
    await runPostgresTool('pg_ctl', ['--pgdata=data', ...args], options);
  }
  const settings = `-c port=${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
  const cluster: PrivateCluster = {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => controlCluster('start', '--log=postgres.log', `--options=${settings}`),
    crash: () => controlCluster('stop', '--mode=immediate'),
    remove: () => cluster.crash().finally(() => rm(directory, {recursive: true})),
  };
  const initOptions = ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync'];
  await runPostgresTool('initdb', ['--pgdata=data', ...initOptions], options);
  await cluster.start();
  return cluster;
}

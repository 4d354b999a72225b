import {fork} from 'node:child_process';
import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import {parseArgs} from 'node:util';
import type {RunResult} from './runSimulation.ts';

const PROGRESS_INTERVAL = 50;

const {values: options} = parseArgs({
  options: {
    seed: {type: 'string', default: '1'},
    runs: {type: 'string', default: '20'},
    processes: {type: 'string', default: String(Math.min(availableParallelism(), 4))},
    verbose: {type: 'boolean', default: false},
  },
});

function parseCount(name: 'seed' | 'runs' | 'processes'): number {
  if (!/^[1-9]\d*$/.test(options[name])) {
    console.error(`--${name} must be a positive integer, got ${options[name]}`);
    process.exit(2);
  }
  return Number(options[name]);
}

const firstSeed = parseCount('seed');
const seeds = Array.from({length: parseCount('runs')}, (_value, index) => firstSeed + index);
const processCount = Math.min(parseCount('processes'), seeds.length);
const results: RunResult[] = [];

function reportResult(result: RunResult): void {
  const {seed, failure, events} = result;
  results.push(result);
  if (seeds.length === 1) {
    events.forEach(({source, name}) => console.log(`${source.padEnd(10)} ${name}`));
  }
  if (failure !== null) {
    console.error(`\nSeed ${seed} failed. Replay: npm run test:simulation -- --seed ${seed} --runs 1\n${failure}`);
  }
  if (results.length % PROGRESS_INTERVAL === 0) {
    console.log(`${results.length} of ${seeds.length} runs`);
  }
}

async function runWorker(workerIndex: number): Promise<void> {
  const workerSeeds = seeds.filter((_seed, index) => index % processCount === workerIndex);
  const worker = fork(new URL('worker.ts', import.meta.url), workerSeeds.map(String));
  worker.on('message', reportResult);
  await once(worker, 'close');
}

await Promise.all(Array.from({length: processCount}, (_value, index) => runWorker(index)));

if (options.verbose) {
  const eventsByName = Map.groupBy(
    results.flatMap(result => result.events),
    event => event.name,
  );
  [...eventsByName.keys()]
    .sort()
    .forEach(name => console.log(`${String(eventsByName.get(name)!.length).padStart(7)} ${name}`));
}
const passedCount = results.filter(result => result.failure === null).length;
const transactionCount = results.reduce((count, result) => count + result.transactionCount, 0);
console.log(
  `${passedCount} of ${seeds.length} runs passed (seeds ${firstSeed} to ${seeds.at(-1)}), ` +
    `with ${transactionCount} transactions, in ${Math.round(process.uptime())} s.`,
);
process.exitCode = passedCount === seeds.length ? 0 : 1;

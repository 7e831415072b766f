/** `npm run simulate -- [--schedules N] [--seed N]` */
import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';

import { startTestServer } from '../testing/testServer';
import { runSimulation } from './simulation';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      schedules: { type: 'string', default: '2000' },
      seed: { type: 'string', default: String(randomInt(1e9)) },
    },
  });
  const server = await startTestServer('real');
  process.env.TEST_API_URL = server.apiUrl;
  await runSimulation({
    seed: Number(values.seed),
    scheduleCount: Number(values.schedules),
  }).finally(server.stop);
  console.log(`${values.schedules} schedules with seed ${values.seed} kept every invariant.`);
}

void main();

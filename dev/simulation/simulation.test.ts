import { runSimulation } from './simulation';

it('keeps every invariant on three devices under generated writes and faults', async () => {
  await expect(runSimulation({ seed: 1, scheduleCount: 20 })).resolves.toBeUndefined();
}, 600_000);

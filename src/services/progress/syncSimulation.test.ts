import fc from 'fast-check';
import { TEST_USER } from '../../../test/builders';
import { createFakeProgressServer } from '../../../test/createFakeProgressServer';
import { createSimulatedPhone } from '../../../test/createSimulatedPhone';
import { mergeLessonProgress } from '../../domain/lessonProgress';

const LESSON_IDS = ['lesson-1', 'lesson-2'];
const MINUTE_MS = 60_000;
const SETTLE_TIME_MS = 20 * MINUTE_MS;

const writeFromWebsite = (world, lessonId, change) => {
  const stored = world.server.getRows(TEST_USER.uid).get(lessonId);
  const row = { positionSec: 0, completed: false, updatedAt: Date.now(), ...change };
  return world.server.writeRow(TEST_USER.uid, lessonId, mergeLessonProgress(row, stored));
};

const ACTIONS = {
  play: ({ phone, lessonId }) =>
    phone.runOnOwnClock(sync =>
      sync.savePosition(lessonId, (phone.getRow(lessonId)?.positionSec ?? 0) + 5)
    ),
  seek: ({ phone, lessonId, positionSec }) =>
    phone.runOnOwnClock(sync => sync.savePosition(lessonId, positionSec)),
  pause: ({ phone }) => phone.runOnOwnClock(sync => sync.uploadNow()),
  complete: ({ phone, lessonId }, world) => {
    phone.runOnOwnClock(sync => sync.markComplete(lessonId));
    world.completedLessonIds.add(lessonId);
  },
  disconnect: ({ phone }) => phone.network.setConnectionType('none'),
  reconnect: ({ phone }) => phone.network.setConnectionType('wifi'),
  kill: ({ phone }) => phone.launch(),
  startRefusing: ({ lessonId }, world) => world.server.refusedLessonIds.add(lessonId),
  stopRefusing: ({ lessonId }, world) => world.server.refusedLessonIds.delete(lessonId),
  seekOnWebsite: ({ lessonId, positionSec }, world) =>
    writeFromWebsite(world, lessonId, { positionSec }),
  completeOnWebsite: ({ lessonId }, world) => {
    const result = writeFromWebsite(world, lessonId, { completed: true });
    if (result !== 'refused') world.completedLessonIds.add(lessonId);
  },
};

const clockOffsetArbitrary = fc.constantFrom(0, 3, -3, 1440, -1440).map(min => min * MINUTE_MS);
const scenarioArbitrary = fc.record({
  clockOffsetsMs: fc.tuple(clockOffsetArbitrary, clockOffsetArbitrary),
  latenciesMs: fc.array(fc.constantFrom(1, 40, 900, 6_000), { minLength: 3, maxLength: 7 }),
  steps: fc.array(
    fc.record({
      action: fc.constantFrom(...Object.keys(ACTIONS)),
      phoneIndex: fc.nat(1),
      lessonId: fc.constantFrom(...LESSON_IDS),
      positionSec: fc.nat(900),
      delayMs: fc.constantFrom(0, 30, 1_000, 5_000),
    }),
    { maxLength: 40, size: 'max' }
  ),
});

/** Plays the steps, then ends every fault and lets the retries run out. */
const runScenario = async ({ clockOffsetsMs, latenciesMs, steps }) => {
  const server = createFakeProgressServer();
  let transitCount = 0;
  const getLatencyMs = () => latenciesMs[transitCount++ % latenciesMs.length];
  const phones = clockOffsetsMs.map(clockOffsetMs =>
    createSimulatedPhone({ server, clockOffsetMs, getLatencyMs })
  );
  const world = { server, phones, completedLessonIds: new Set() };
  await Promise.all(phones.map(phone => phone.launch()));

  for (const step of steps) {
    await ACTIONS[step.action]({ ...step, phone: phones[step.phoneIndex] }, world);
    await jest.advanceTimersByTimeAsync(step.delayMs);
  }

  server.refusedLessonIds.clear();
  for (const phone of phones) {
    ACTIONS.reconnect({ phone });
    ACTIONS.pause({ phone });
  }
  await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
  phones.forEach(phone => phone.stop());
  return world;
};

it('two phones and the website converge on rows that hold every completion', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const { server, phones, completedLessonIds } = await runScenario(scenario);

      for (const lessonId of LESSON_IDS) {
        const serverRow = server.getRows(TEST_USER.uid).get(lessonId);
        const expectedRow = serverRow && expect.objectContaining({ ...serverRow, dirty: false });
        expect(phones.map(phone => phone.getRow(lessonId))).toEqual([expectedRow, expectedRow]);
        expect(serverRow?.completed ?? false).toBe(completedLessonIds.has(lessonId));
      }
    }),
    { seed: 20270110, numRuns: 1_000 }
  );
}, 600_000);

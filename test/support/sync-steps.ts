/** Generates and runs the random steps of the convergence test. */
import fc from 'fast-check';

import { DEVICE_COUNT, type History } from './sync-history';
import { ALL_OPERATIONS, type Operation, TEXT_EDITS, TRANSFERS } from './sync-operations';

export function createStepsArbitrary(operations: Record<string, Operation>, maxLength: number) {
  const names = Object.keys(operations);
  const frequentNames = names.filter((name) => name in TEXT_EDITS || name in TRANSFERS);
  const stepArbitrary = fc.record({
    name: fc.constantFrom(...names, ...frequentNames, ...frequentNames),
    clientIndex: fc.nat(DEVICE_COUNT - 1),
    choice: fc.nat(59),
    /** How far the runs in progress get, so that the next step can interrupt one at any point. */
    microtaskCount: fc.nat(200),
  });
  const stepsArbitrary = fc.array(fc.noBias(stepArbitrary), { maxLength, size: 'max' });
  // Each history leaves out about half of the operations, so that the others meet more often.
  const omittedNamesArbitrary = fc.subarray(names.filter((name) => !frequentNames.includes(name)));
  return fc
    .tuple(stepsArbitrary, omittedNamesArbitrary)
    .map(([steps, omittedNames]) => steps.filter(({ name }) => !omittedNames.includes(name)));
}

type Step =
  ReturnType<typeof createStepsArbitrary> extends fc.Arbitrary<(infer Value)[]> ? Value : never;

export async function runStep(
  history: History,
  { name, clientIndex, choice, microtaskCount }: Step,
) {
  await ALL_OPERATIONS[name]!(history.clients[clientIndex]!, choice, history);
  let microtasks = Promise.resolve();
  for (let index = 0; index < microtaskCount; index += 1) microtasks = microtasks.then();
  await microtasks;
}

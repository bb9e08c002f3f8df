import { FINAL_INVARIANTS, INVARIANTS } from "./invariants";
import { EVENTS, simulateYear } from "./simulate-year";

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 10);
const SEED_TIMEOUT_MS = 30_000;

const OUTCOME_NAMES = [
  "accepted command",
  "refused command",
  "scheduled due time",
  "missed due time",
  "started run",
  "call made to hang",
  "call made to throw",
];

const violations = [];
const counts = new Map();

beforeAll(async () => {
  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed++) {
    violations.push(...(await simulateYear(seed, counts)));
  }
  if (process.env.SIMULATION_SEED_COUNT) console.info(counts);
}, SEED_COUNT * SEED_TIMEOUT_MS);

test.each(Object.keys({ ...INVARIANTS, ...FINAL_INVARIANTS }))("%s", (name) => {
  expect(violations.filter(({ invariant }) => invariant === name)).toEqual([]);
});

test("every kind of event and outcome occurs", () => {
  const expectedNames = [...EVENTS.map(([name]) => name), ...OUTCOME_NAMES];
  expect([...counts.keys()].sort()).toEqual(expectedNames.sort());
});

import { parseArgs } from 'node:util';
import { runChecks, type CheckResult } from './checks/run-checks.ts';
import { LONG_PROFILE, SHORT_PROFILE, type Profile } from './profiles.ts';
import { formatFigures, reportResults } from './report.ts';
import { startRig } from './rig.ts';
import { runWorkload } from './run-workload.ts';
import { runInScope } from './scope.ts';
import { getMutation, MUTATIONS, type Mutation } from './servers/mutations.ts';

/** Races and the lossy network expose a missing safeguard, so one process fault is enough. */
const SELF_TEST_PROFILE: Profile = {
  ...SHORT_PROFILE,
  operationCount: 2_000,
  serverKillCount: 1,
  databaseCrashCount: 0,
  failoverCount: 0,
};

function runRig(profile: Profile, seed: number, mutation?: Mutation): Promise<CheckResult[]> {
  return runInScope(profile.timeoutMinutes, async (scope) => {
    const rig = await startRig(scope, seed, mutation);
    const observations = await runWorkload(rig, profile);
    const results = await runChecks(rig, observations);
    if (!mutation) console.log(`\n${await formatFigures(rig, observations)}\n`);
    return results;
  });
}

async function runSelfTest(seed: number): Promise<CheckResult[]> {
  const selfTestResults: CheckResult[] = [];
  for (const mutation of MUTATIONS) {
    const results = await runRig(SELF_TEST_PROFILE, seed, mutation);
    const expectedResult = results.find(({ name }) => name === mutation.expectedCheck);
    const violationCount = expectedResult?.violations.length ?? 0;
    selfTestResults.push({
      name: `without-${mutation.name}`,
      rule: `The check ${mutation.expectedCheck} fails (violations: ${violationCount})`,
      violations: violationCount > 0 ? [] : ['The missing safeguard was not detected'],
    });
  }
  return selfTestResults;
}

const { values: options } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    long: { type: 'boolean' },
    without: { type: 'string' },
    'self-test': { type: 'boolean' },
  },
});
if (!/^\d{1,9}$/.test(options.seed)) {
  throw new Error(`--seed must be an integer of up to 9 digits, got "${options.seed}"`);
}
const seed = Number(options.seed);
const profile = options.long ? LONG_PROFILE : SHORT_PROFILE;
const mutation = options.without === undefined ? undefined : getMutation(options.without);

console.log(`Seed ${seed}`);
reportResults(await (options['self-test'] ? runSelfTest(seed) : runRig(profile, seed, mutation)));

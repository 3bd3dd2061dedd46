import { DAY_SECONDS } from '@fuel-card/domain/time';
import { auditChecks } from '@fuel-card/server/features';
import { auditLedger, type AuditFinding } from '@fuel-card/server/ledger/audit';
import { isDatabaseUnavailable } from '@fuel-card/server/platform/database/errors';
import { range } from 'es-toolkit';
import { createCounter, type Counter } from './counter.ts';
import { measureRecoveryMs, planFaults } from './faults.ts';
import type { Profile } from './profiles.ts';
import type { Rig } from './rig.ts';
import { waitUntil } from './wait-until.ts';
import { fundCards, runClients } from './workload/clients.ts';

/** The pause after an audit, as a multiple of its duration. */
const AUDIT_PAUSE_FACTOR = 9;
/** Past the last poll of a top-up, and so past every other deadline of a payment. */
const FINAL_ADVANCE_SECONDS = 4 * DAY_SECONDS;

export interface Observations {
  faultCounts: Counter;
  /** One for each outage of the database. */
  recoveryTimesMs: number[];
  /** The findings of each audit that completed while the clients ran. */
  audits: AuditFinding[][];
}

interface Run extends Observations {
  rig: Rig;
  profile: Profile;
  /** The fraction of the profile's operations that have started. */
  getProgress: () => number;
  /** The clients start no action beyond this progress. */
  maxProgress: number;
  isFinished: boolean;
}

/** Gives each fault an equal share of the operations, so that it meets load on any machine. */
async function injectFaults(run: Run): Promise<void> {
  const { rig, profile, getProgress } = run;
  const faults = planFaults(rig, profile);
  const random = rig.random.createChild();
  for (const [index, { kind, waitUntilReady, inject }] of faults.entries()) {
    await waitUntilReady();
    run.maxProgress = (index + 1) / faults.length;
    const faultProgress = (index + random.drawInteger(30, 70) / 100) / faults.length;
    await waitUntil(() => getProgress() >= faultProgress, rig.signal);
    console.error(
      `${Math.round(process.uptime())} s: ${kind} at operation ${rig.journal.operationCount}`,
    );
    await inject();
    run.faultCounts.increment(kind);
    if (kind !== 'server-kill') run.recoveryTimesMs.push(await measureRecoveryMs(rig));
  }
  await waitUntil(() => getProgress() >= 1, rig.signal);
  run.isFinished = true;
}

async function cutCommits({ rig, profile, getProgress }: Run): Promise<void> {
  for (const index of range(profile.commitCutCount)) {
    await waitUntil(() => getProgress() >= (index + 0.5) / profile.commitCutCount, rig.signal);
    rig.proxy.cutNextCommit();
  }
  await waitUntil(() => rig.proxy.getCutCount() === profile.commitCutCount, rig.signal);
}

async function auditRepeatedly(run: Run): Promise<void> {
  const { database, signal } = run.rig;
  while (!run.isFinished) {
    const startMs = performance.now();
    try {
      run.audits.push(await auditLedger(database, auditChecks));
    } catch (error) {
      if (!isDatabaseUnavailable(error)) throw error;
      // A pause could outlast a short run, which needs one complete audit.
      if (run.audits.length === 0 && !signal.aborted) continue;
    }
    const resumeMs = performance.now() + (performance.now() - startMs) * AUDIT_PAUSE_FACTOR;
    await waitUntil(() => run.isFinished || performance.now() > resumeMs, signal);
  }
}

/** Moves money under the profile's faults, then lets everything that is still open fall due. */
export async function runWorkload(rig: Rig, profile: Profile): Promise<Observations> {
  const { journal, signal } = rig;
  await fundCards(rig);
  const initialCount = journal.operationCount;
  const run: Run = {
    rig,
    profile,
    getProgress: () => (journal.operationCount - initialCount) / profile.operationCount,
    maxProgress: 0,
    isFinished: false,
    faultCounts: createCounter(),
    recoveryTimesMs: [],
    audits: [],
  };

  async function admitAction(): Promise<boolean> {
    await waitUntil(() => run.isFinished || run.getProgress() < run.maxProgress, signal);
    return !run.isFinished;
  }
  await Promise.all([
    runClients(rig, admitAction),
    injectFaults(run),
    cutCommits(run),
    auditRepeatedly(run),
  ]);

  rig.gateway.flushTimers();
  await waitUntil(() => rig.network.counts.inFlight === 0, signal);
  await rig.servers.advanceClock(FINAL_ADVANCE_SECONDS);
  return run;
}

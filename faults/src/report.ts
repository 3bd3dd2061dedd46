import { availableParallelism, totalmem } from 'node:os';
import { queryRows } from '@fuel-card/server/platform/database/connection';
import { median, sumBy } from 'es-toolkit';
import type { CheckResult } from './checks/run-checks.ts';
import type { Counter } from './counter.ts';
import type { Rig } from './rig.ts';
import type { Observations } from './run-workload.ts';

const MAX_PRINTED_VIOLATIONS = 5;

function formatCount(count: number): string {
  return Math.round(count).toLocaleString('en');
}

function formatCounter(counter: Counter): string {
  return counter
    .listEntries()
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([key, count]) => `${key} ${formatCount(count)}`)
    .join(', ');
}

async function describeMachine({ database }: Rig): Promise<string> {
  const [row] = await queryRows<{ version: string }>(
    database,
    `select split_part(current_setting('server_version'), ' ', 1) as version`,
  );
  const hardware = `${availableParallelism()} ${process.arch} cores, ${formatCount(totalmem() / 2 ** 30)} GiB`;
  return `${hardware}, Node ${process.versions.node}, PostgreSQL ${row?.version ?? ''}`;
}

/** The run's figures, as a Markdown table. */
export async function formatFigures(rig: Rig, observations: Observations): Promise<string> {
  const { journal, gateway, proxy } = rig;
  const { faultCounts, recoveryTimesMs, audits } = observations;
  const { requests, droppedRequests, droppedReplies, repeatedRequests } = rig.network.counts;
  const figures: Record<string, string | number> = {
    Machine: await describeMachine(rig),
    'Duration, with setup and checks': `${formatCount(process.uptime())} s`,
    'Operations, with one opening top-up for each card': journal.operationCount,
    Outcomes: formatCounter(journal.outcomeCounts),
    'Unknown at first, then resolved': journal.unknownCount,
    Refusals: formatCounter(journal.refusalCounts),
    'Completed actions': formatCounter(journal.completedActionCounts),
    'Movements compared': sumBy(journal.movementCounts.listEntries(), ([, count]) => count),
    'Collections compared': gateway.collections.size,
    'SIGKILL of a server': faultCounts.getCount('server-kill'),
    'Immediate stop of PostgreSQL': faultCounts.getCount('database-crash'),
    'Primary lost, standby promoted': faultCounts.getCount('failover'),
    'Connection cut after COMMIT': proxy.getCutCount(),
    'HTTP requests': requests,
    'Requests dropped': droppedRequests,
    'Replies dropped': droppedReplies,
    'Requests repeated': repeatedRequests,
    'Callback faults': formatCounter(gateway.callbackFaultCounts),
    'Audits completed during the run': audits.length,
    "From the database's return to a commit by both servers": `median ${formatCount(median(recoveryTimesMs))} ms, maximum ${formatCount(Math.max(...recoveryTimesMs))} ms`,
  };
  const rows = Object.entries(figures).map(
    ([name, value]) => `| ${name} | ${typeof value === 'number' ? formatCount(value) : value} |`,
  );
  return ['| Figure | Value |', '| --- | --- |', ...rows].join('\n');
}

/** Prints each result and a summary line, and sets the exit code. */
export function reportResults(results: CheckResult[]): void {
  for (const { name, rule, violations } of results) {
    console.log(`${violations.length === 0 ? 'PASS' : 'FAIL'} ${name}: ${rule}`);
    for (const violation of violations.slice(0, MAX_PRINTED_VIOLATIONS)) {
      console.log(`     ${violation}`);
    }
    const omittedCount = violations.length - MAX_PRINTED_VIOLATIONS;
    if (omittedCount > 0) console.log(`     and ${omittedCount} more`);
  }
  const failedCount = results.filter(({ violations }) => violations.length > 0).length;
  console.log(`\n${results.length - failedCount} passed, ${failedCount} failed`);
  if (failedCount > 0) process.exitCode = 1;
}

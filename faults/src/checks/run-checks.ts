import { auditChecks } from '@fuel-card/server/features';
import { auditLedger, type AuditFinding } from '@fuel-card/server/ledger/audit';
import type { Rig } from '../rig.ts';
import type { Observations } from '../run-workload.ts';
import { ACTIONS } from '../workload/actions.ts';
import {
  findKeyViolations,
  findOpenPayments,
  listSurplus,
  readStoredMovements,
} from './client-history.ts';
import { findExceededDriverLimits } from './driver-limits.ts';
import { findGatewayViolations } from './gateway-books.ts';

const MAX_RECOVERY_MS = 5_000;

export interface CheckResult {
  name: string;
  rule: string;
  violations: string[];
}

function formatFinding({ name, violationCount, examples }: AuditFinding): string {
  return `${name}: ${violationCount} rows, such as ${JSON.stringify(examples[0])}`;
}

export async function runChecks(rig: Rig, observations: Observations): Promise<CheckResult[]> {
  const { journal, network, servers, database } = rig;
  const { audits, recoveryTimesMs } = observations;
  const [storedMovements, keyViolations, gatewayViolations, finalFindings] = await Promise.all([
    readStoredMovements(rig),
    findKeyViolations(rig),
    findGatewayViolations(rig),
    auditLedger(database, auditChecks),
  ]);
  const hasInternalErrors = network.internalErrors.length > 0;

  return [
    {
      name: 'done-is-stored',
      rule: 'Every operation that was answered as done is in the books',
      violations: listSurplus(journal.movementCounts, storedMovements),
    },
    {
      name: 'nothing-else-moved',
      rule: 'None is there twice, and no refused or cancelled operation moved money',
      violations: listSurplus(storedMovements, journal.movementCounts),
    },
    {
      name: 'answers-agree',
      rule: 'No two answers to one action contradict each other',
      violations: journal.failedAssertions,
    },
    {
      name: 'keys-resolve',
      rule: 'Every unknown outcome was resolved, and every key is stored as it was answered',
      violations: keyViolations,
    },
    {
      name: 'nothing-left-open',
      rule: 'No top-up or sale is open after its deadline',
      violations: await findOpenPayments(rig),
    },
    {
      name: 'driver-limits',
      rule: "No company's driver has spent more than the daily limit",
      violations: await findExceededDriverLimits(rig),
    },
    {
      name: 'gateway-books',
      rule: "The gateway's books agree with the ledger",
      violations: gatewayViolations,
    },
    {
      name: 'running-audits',
      rule: 'The audit is clean during the run',
      violations: audits.length > 0 ? audits.flat().map(formatFinding) : ['No audit completed'],
    },
    {
      name: 'final-audit',
      rule: 'The audit is clean after the run, and every final transaction has its notice',
      violations: finalFindings.map(formatFinding),
    },
    {
      name: 'recovery',
      rule: `Both servers commit within ${MAX_RECOVERY_MS} ms of the database's return`,
      violations: recoveryTimesMs.filter((ms) => ms > MAX_RECOVERY_MS).map((ms) => `${ms} ms`),
    },
    {
      name: 'no-internal-error',
      rule: 'No request is answered with status 500',
      violations: hasInternalErrors ? [...servers.errorLog, ...network.internalErrors] : [],
    },
    {
      name: 'coverage',
      rule: 'Every kind of action completed at least once',
      violations: ACTIONS.map(({ run }) => run.name).filter(
        (name) => journal.completedActionCounts.getCount(name) === 0,
      ),
    },
  ];
}

import { HOUR_SECONDS, MINUTE_SECONDS } from '@fuel-card/domain/time';
import { auditLedger, type AuditCheck } from '../ledger/audit.ts';
import type { Services } from '../services.ts';

export const AUDIT_QUEUE = 'nightly-audit';
const AUDIT_SCHEDULE = '30 2 * * *';

async function recordAudit(
  checks: AuditCheck[],
  { database, clock, logger }: Services,
): Promise<void> {
  const findings = await auditLedger(database, checks);
  await database('auditRuns').insert({
    finishedAt: clock.now(),
    failedCheckCount: findings.length,
    findings: JSON.stringify(findings),
  });
  if (findings.length > 0)
    logger.error({ checks: findings.map(({ name }) => name) }, 'audit failed');
}

/** pg-boss gives each night's job to one server, however many are running. */
export async function startNightlyAudit(checks: AuditCheck[], services: Services): Promise<void> {
  const { jobs, config } = services;
  await jobs.createQueue(AUDIT_QUEUE, {
    expireInSeconds: 4 * HOUR_SECONDS,
    retryDelay: 5 * MINUTE_SECONDS,
  });
  await jobs.schedule(AUDIT_QUEUE, AUDIT_SCHEDULE, null, { tz: config.network.timeZone });
  await jobs.work(AUDIT_QUEUE, () => recordAudit(checks, services));
}

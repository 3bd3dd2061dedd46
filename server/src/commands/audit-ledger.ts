import { auditChecks } from '../features.ts';
import { auditLedger } from '../ledger/audit.ts';
import { runDatabaseCommand } from '../platform/command.ts';

await runDatabaseCommand(async (database) => {
  const findings = await auditLedger(database, auditChecks);
  for (const { name, violation, violationCount, examples } of findings) {
    console.log(`${name}: ${violation} (${violationCount} found)`);
    for (const example of examples) console.log(`  ${JSON.stringify(example)}`);
  }
  console.log(`${auditChecks.length - findings.length} of ${auditChecks.length} checks passed`);
  if (findings.length > 0) process.exitCode = 1;
});

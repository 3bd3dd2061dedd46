import { checkTestPrerequisites } from '@fuel-card/dev/prerequisites/tests';
import { runCommand } from '@fuel-card/server/platform/command';

export default function runGlobalSetup() {
  return runCommand(checkTestPrerequisites);
}

import { runCommand } from '@fuel-card/server/platform/command';
import { checkTestPrerequisites } from './prerequisites/tests.ts';

await runCommand(checkTestPrerequisites);

import Joi from 'joi';
import { inviteAdmin } from '../features/staff/invite-admin.ts';
import { emailSchema } from '../features/staff/schemas.ts';
import { nameSchema } from '../http/schemas.ts';
import { runDatabaseCommand } from '../platform/command.ts';
import { ConfigError } from '../platform/config.ts';

const USAGE = 'Usage: npm run staff:create-admin -- EMAIL "FULL NAME"';

const argumentsSchema = Joi.object<{ email: string; fullName: string }>({
  email: emailSchema.required().label('EMAIL'),
  fullName: nameSchema.required().label('FULL NAME'),
});

await runDatabaseCommand(async (database) => {
  const [email, ...nameParts] = process.argv.slice(2);
  const result = argumentsSchema.validate({ email, fullName: nameParts.join(' ') });
  if (result.error) throw new ConfigError([result.error.message, USAGE]);

  const { enrolmentToken, expiresAt } = await inviteAdmin(database, result.value, new Date());
  console.log(`Open this path at the server's address before ${expiresAt}. It works once.`);
  console.log(`/back-office/#/enrol/${enrolmentToken}`);
});

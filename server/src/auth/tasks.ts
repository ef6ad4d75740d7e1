import { formatDistanceToNowStrict } from 'date-fns';
import type { TaskList } from 'graphile-worker';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { getOrganisation } from '../organisations/queries';
import { findActiveUserByEmail } from '../users/queries';
import { createAccountCode } from './accountCodes';

const payloadSchema = z.object({ email: z.string() });

async function sendAccountEmail(
  { db, config, mailer }: Dependencies,
  email: string,
): Promise<void> {
  const user = await findActiveUserByEmail(db, email);
  if (!user) {
    return;
  }
  const organisation = await getOrganisation(db, user.orgId);
  const { code, link, expiresAt } = await createAccountCode(db, config, user);
  const wording = user.passwordHash
    ? {
        subject: 'Reset your Triplicate password',
        introduction:
          'Someone asked to reset your password. If you still know it, ignore this email.',
      }
    : {
        subject: `Join ${organisation.name} on Triplicate`,
        introduction: `${organisation.name} has invited you to fill in its forms with Triplicate.`,
      };
  await mailer.sendMail({
    to: { name: user.displayName, address: user.email },
    subject: wording.subject,
    text: [
      `Hello ${user.displayName},`,
      wording.introduction,
      `Choose your password here:\n${link}`,
      `Or open the Triplicate app, tap "I have an invitation" and enter:\nServer: ${config.PUBLIC_URL}\nCode: ${code}`,
      `The code works once and expires in ${formatDistanceToNowStrict(expiresAt)}.`,
    ].join('\n\n'),
  });
}

export function createAuthTasks(dependencies: Dependencies): TaskList {
  return {
    sendAccountEmail: payload => sendAccountEmail(dependencies, payloadSchema.parse(payload).email),
  };
}

import { idSchema } from '@nearpost/domain';
import { z } from 'zod';

import { removeMessage } from '../chat';
import {
  type OpenAbuseReport,
  resolveAbuseReport,
  selectOpenAbuseReports,
  updateSuspendedAt,
} from './queries';
import { type OperatorContext, suspendAccount } from './service';

const USAGE = `Usage: npm run moderate -- <command>

  list                         Show the oldest open reports
  resolve <report id>          Close a report
  remove-message <message id>  Delete a chat message for everyone
  suspend <user id>            End an account's sessions and refuse its sign-ins
  reinstate <user id>          Let a suspended account sign in again`;

const actionNameSchema = z.enum(['resolve', 'remove-message', 'suspend', 'reinstate']);
const actionArgumentsSchema = z.tuple([actionNameSchema, idSchema]);

type Action = {
  resourceName: string;
  successMessage: string;
  /** Resolves with false when no resource has `id`. */
  applyAction(context: OperatorContext, id: string): Promise<boolean>;
};

const ACTIONS: Record<z.infer<typeof actionNameSchema>, Action> = {
  resolve: {
    resourceName: 'open report',
    successMessage: 'Report resolved.',
    applyAction: ({ pool, clock }, id) => resolveAbuseReport(pool, id, clock.now()),
  },
  'remove-message': {
    resourceName: 'message',
    successMessage: 'Message removed.',
    applyAction: ({ pool }, id) => removeMessage(pool, id),
  },
  suspend: { resourceName: 'account', successMessage: 'Account suspended.', applyAction: suspendAccount },
  reinstate: {
    resourceName: 'account',
    successMessage: 'Account reinstated.',
    applyAction: ({ pool }, id) => updateSuspendedAt(pool, id, null),
  },
};

/** Users' text is quoted as JSON, so that a line break in it cannot imitate another report. */
function formatReport({ responsibleUser, ...report }: OpenAbuseReport): string {
  const suspensionLabel = responsibleUser.isSuspended ? ' (suspended)' : '';
  return `report ${report.id}
  created   ${report.createdAt}
  reason    ${report.reason}
  details   ${JSON.stringify(report.details)}
  ${report.targetType.padEnd(9)} ${report.targetId} ${JSON.stringify(report.content)}
  user      ${responsibleUser.id} ${JSON.stringify(responsibleUser.nickname)}${suspensionLabel}
  reporter  ${report.reporterId ?? '(deleted account)'}`;
}

async function listOpenReports({ pool }: OperatorContext): Promise<string> {
  const reports = await selectOpenAbuseReports(pool);
  const summary = `Open reports: ${reports[0]?.openCount ?? 0} (${reports.length} shown)`;
  return [...reports.map(formatReport), summary].join('\n\n');
}

export async function runOperatorCommand(
  context: OperatorContext,
  commandArguments: string[],
): Promise<{ exitCode: number; output: string }> {
  if (commandArguments.join(' ') === 'list') return { exitCode: 0, output: await listOpenReports(context) };

  const actionArguments = actionArgumentsSchema.safeParse(commandArguments).data;
  if (!actionArguments) return { exitCode: 2, output: USAGE };

  const [actionName, id] = actionArguments;
  const { resourceName, successMessage, applyAction } = ACTIONS[actionName];
  return (await applyAction(context, id))
    ? { exitCode: 0, output: successMessage }
    : { exitCode: 1, output: `No ${resourceName} has the id ${id}.` };
}

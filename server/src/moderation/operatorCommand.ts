import { idSchema } from '@nearpost/domain';
import { z } from 'zod';

import type { ServiceContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { OPERATOR_ACTIONS, type OperatorAction } from './operatorActions';
import { lockResource, type OpenAbuseReport, selectOpenAbuseReports } from './operatorQueries';

type OperatorContext = Pick<ServiceContext, 'pool' | 'clock'>;
type CommandResult = { exitCode: number; output: string };

const SYNTAX_COLUMN_WIDTH = 29;

const actionArgumentsSchema = z.tuple([z.string(), idSchema]);

function formatUsageLine(syntax: string, description: string): string {
  return `  ${syntax.padEnd(SYNTAX_COLUMN_WIDTH)}${description}`;
}

const USAGE = [
  'Usage: npm run moderate -- <command>\n',
  formatUsageLine('list', 'Show the oldest open reports'),
  ...OPERATOR_ACTIONS.map(({ name, resourceName, description }) =>
    formatUsageLine(`${name} <${resourceName} id>`, description),
  ),
].join('\n');

/** Users' text is quoted as JSON, so that a line break in it cannot imitate another report. */
function formatReport({ responsibleUser, ...report }: OpenAbuseReport): string {
  const suspensionLabel = responsibleUser.isSuspended ? ' (suspended)' : '';
  return `report ${report.id}
  created   ${report.createdAt}
  reason    ${report.reason}
  details   ${JSON.stringify(report.details)}
  ${report.targetType.padEnd(9)} ${report.targetId} ${JSON.stringify(report.content)}
  account   ${responsibleUser.id} ${JSON.stringify(responsibleUser.nickname)}${suspensionLabel}
  image     ${report.imageUrl ?? '(none)'}
  reporter  ${report.reporterId ?? '(deleted account)'}`;
}

async function listOpenReports({ pool }: OperatorContext): Promise<CommandResult> {
  const reports = await selectOpenAbuseReports(pool);
  const summary = `Open reports: ${reports[0]?.openCount ?? 0} (${reports.length} shown)`;
  return { exitCode: 0, output: [...reports.map(formatReport), summary].join('\n\n') };
}

function runAction(
  { pool, clock }: OperatorContext,
  { resourceName, applyAction }: OperatorAction,
  id: string,
): Promise<CommandResult> {
  return runInTransaction(pool, async (client) => {
    const isFound = await lockResource(client, resourceName, id);
    if (!isFound) return { exitCode: 1, output: `No ${resourceName} has the id ${id}.` };

    await applyAction(client, id, clock.now());
    return { exitCode: 0, output: 'Done.' };
  });
}

export async function runOperatorCommand(
  context: OperatorContext,
  commandArguments: string[],
): Promise<CommandResult> {
  if (commandArguments.join(' ') === 'list') return listOpenReports(context);

  const [actionName, id] = actionArgumentsSchema.safeParse(commandArguments).data ?? [];
  const action = OPERATOR_ACTIONS.find(({ name }) => name === actionName);
  return action && id ? runAction(context, action, id) : { exitCode: 2, output: USAGE };
}

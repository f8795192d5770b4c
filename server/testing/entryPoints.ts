import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import rootPackage from '../../package.json' with { type: 'json' };

type ScriptName = 'start' | 'db:migrate' | 'moderate';

/** Runs a `node` script of the root package.json, with only `env` as its environment. */
export function spawnScript(
  scriptName: ScriptName,
  env: Record<string, string>,
  scriptArguments: string[] = [],
) {
  const nodeArguments = rootPackage.scripts[scriptName].split(' ').slice(1);
  return spawn(process.execPath, [...nodeArguments, ...scriptArguments], {
    cwd: new URL('../..', import.meta.url),
    env,
  });
}

export async function runScript(...spawnArguments: Parameters<typeof spawnScript>) {
  const child = spawnScript(...spawnArguments);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}

/** The documented backup and restore procedure, on a private stack. */
import { execFileSync } from 'node:child_process';

import type { PrivateStack } from './privateStack';

export function createBackup(stack: PrivateStack): Buffer {
  return execFileSync(...stack.getClientCommand('pg_dump', '--format=custom'));
}

export function restoreBackup(stack: PrivateStack, backup: Buffer): void {
  execFileSync(...stack.getClientCommand('pg_restore', '--clean'), { input: backup });
  stack.runPythonModule('dewbook.cli', 'sync-epoch', 'replace');
}

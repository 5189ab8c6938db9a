import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { BookConfig } from './book-config';

/**
 * Checks out `repositoryPath` at the pinned commit as `outputDirectory`, which appears only when
 * the checkout is complete. `timeoutMs` limits each Git command.
 */
export function checkOutSource(
  config: BookConfig,
  outputDirectory: string,
  timeoutMs: number,
): void {
  const { repository, repositoryPath, commit } = config;
  // Git runs in workTree, where a relative repository path would not resolve.
  const remoteUrl = existsSync(repository) ? path.resolve(repository) : repository;
  const gitCommands = [
    ['init', '--quiet'],
    ['remote', 'add', '--', 'origin', remoteUrl],
    ['sparse-checkout', 'set', '--', repositoryPath],
    ['fetch', '--quiet', '--depth=1', '--filter=blob:none', 'origin', commit],
    ['checkout', '--quiet', commit],
  ];
  mkdirSync(path.dirname(outputDirectory), { recursive: true });
  const workTree = mkdtempSync(`${outputDirectory}-`);
  try {
    for (const gitArguments of gitCommands) {
      execFileSync('git', gitArguments, {
        cwd: workTree,
        env: { ...process.env, GIT_TERMINAL_PROMPT: '0' },
        stdio: 'pipe',
        timeout: timeoutMs,
      });
    }
    renameSync(path.join(workTree, repositoryPath), outputDirectory);
  } finally {
    rmSync(workTree, { recursive: true, force: true });
  }
}

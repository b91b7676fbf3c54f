import type { SeedProgress } from '../sample/seed';

const LABEL_WIDTH = 14;
const TASKS_PER_LOG_LINE = 100;

export function printRow(label: string, text: string): void {
  console.log(`${label.padEnd(LABEL_WIDTH)}${text}`);
}

/** Rewrites one line on a terminal, and prints occasional lines to a log. */
export function printSeedProgress({ stepName, completedCount, totalCount }: SeedProgress): void {
  const { stdout } = process;
  if (stdout.isTTY && completedCount > 1) stdout.moveCursor(0, -1);
  if (stdout.isTTY || completedCount === totalCount || completedCount % TASKS_PER_LOG_LINE === 0) {
    printRow('Seeding', `${stepName} ${completedCount}/${totalCount}`);
  }
}

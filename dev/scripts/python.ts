// Runs the server's Python with the development environment and this script's arguments.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { loadEnvironment, PYTHON_PATH } from './environment';

if (!existsSync(PYTHON_PATH)) {
  console.error('server/.venv does not exist. Run: poetry -C server install --compile');
  process.exit(1);
}

const { status } = spawnSync(PYTHON_PATH, process.argv.slice(2), {
  env: loadEnvironment(),
  stdio: 'inherit',
});
process.exit(status ?? 1);

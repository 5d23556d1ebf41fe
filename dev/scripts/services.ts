import { spawnSync } from 'node:child_process';

import { concurrently } from 'concurrently';

import { type Environment, PYTHON_COMMAND, ROOT_DIRECTORY } from './environment';

/** Runs `command` to its end, and exits with its status if it fails. */
export function runOrExit(command: string, environment: Environment): void {
  const { status } = spawnSync(command, {
    cwd: ROOT_DIRECTORY,
    env: environment,
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

interface ServiceOptions {
  /** The command that serves the app. */
  appCommand: string;
  runserverArguments: string;
  environment: Environment;
}

/** Runs the app's server, the API, a Celery worker and the SMTP sink until one of them stops. */
export function runServices({ appCommand, runserverArguments, environment }: ServiceOptions): void {
  const serverCommands = [
    `${PYTHON_COMMAND} server/manage.py runserver ${runserverArguments}`,
    // The default prefork pool crashes on macOS.
    `${PYTHON_COMMAND} -m celery --app config --quiet worker --pool solo --loglevel warning`,
    `${PYTHON_COMMAND} -m development.mail_sink`,
  ];
  // Only the app's server reads the keyboard.
  const commands = [appCommand, ...serverCommands.map((command) => `${command} < /dev/null`)];
  const { result } = concurrently(
    commands.map((command) => ({ command, env: environment })),
    // Expo prints its QR code only to a terminal, which raw mode passes through.
    { cwd: ROOT_DIRECTORY, killOthersOn: ['success', 'failure'], raw: true },
  );
  result.catch(() => {
    process.exitCode = 1;
  });
}

// Installs the packages when they are missing or older than the lock file.
// It runs before any package exists, and leaves standard output to the command that follows.
const { spawnSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const root = join(__dirname, '..');

const readJson = (...path) => JSON.parse(readFileSync(join(root, ...path), 'utf8'));

/** An optional package may be absent: most are builds for other systems. */
function isInstalled([folder, { version, optional, link }]) {
  if (folder === '' || link) return true;
  if (!existsSync(join(root, folder, 'package.json'))) return Boolean(optional);
  return readJson(folder, 'package.json').version === version;
}

function run(what, command, args) {
  const { status, error } = spawnSync(command, args, {
    cwd: root,
    // Where SQLite has to be compiled, this takes half the time.
    env: { JOBS: 'max', CFLAGS: '-O1', ...process.env },
    stdio: ['ignore', process.stderr, process.stderr],
    // On Windows npm is a batch file.
    shell: process.platform === 'win32',
  });
  if (status === 0) return;
  process.stderr.write(`install: ${what} failed${error ? `: ${error.message}` : ''}\n`);
  process.exit(1);
}

// `npm pack` leaves the lock file out, and `npm install` then writes a new one.
const locked = existsSync(join(root, 'package-lock.json'));
// npm writes its hidden lock file last, so an install that was cut short lacks it.
const finished = locked && existsSync(join(root, 'node_modules/.package-lock.json'));
if (!finished || !Object.entries(readJson('package-lock.json').packages).every(isInstalled)) {
  const verb = locked ? 'ci' : 'install';
  process.stderr.write('Installing packages…\n');
  run(`npm ${verb}`, 'npm', [verb, '--include=dev', '--no-audit', '--no-fund', '--loglevel=error']);
}

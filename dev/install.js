// Runs before any dependency exists, so it is plain JavaScript on Node's own modules.
const { spawnSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');

const readJson = (path) => (existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : undefined);

const { dependencies, devDependencies } = readJson('package.json');
const lock = readJson('package-lock.json');

function isInstalled(name) {
  const installed = readJson(`node_modules/${name}/package.json`);
  const locked = lock?.packages[`node_modules/${name}`];
  return installed !== undefined && (!locked || locked.version === installed.version);
}

// npm writes this file last, so an interrupted install lacks it.
const isComplete = existsSync('node_modules/.package-lock.json');

if (!isComplete || !Object.keys({ ...dependencies, ...devDependencies }).every(isInstalled)) {
  console.log('▶ Dependencies');
  const command = `npm ${lock ? 'ci' : 'install'} --include=dev --no-audit --no-fund --loglevel=error`;
  process.exitCode = spawnSync(command, { shell: true, stdio: 'inherit' }).status ?? 1;
}

import { existsSync, readFileSync } from 'node:fs';

import { chromium, type LaunchOptions } from '@playwright/test';
import which from 'which';

import { run, ScriptFailure } from './script';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string | undefined {
  const setting = process.env.CHROMIUM_PATH;
  if (setting) {
    if (existsSync(setting)) return setting;
    throw new ScriptFailure(`CHROMIUM_PATH is ${setting}, but there is no such file.`);
  }
  const onPath = PROGRAM_NAMES.flatMap((name) => which.sync(name, { nothrow: true }) ?? []);
  return [...onPath, chromium.executablePath()].find(existsSync);
}

// Ubuntu does not count: its package of that name only points to a snap.
function isRootOnDebian(): boolean {
  const release = '/etc/os-release';
  const isDebian = existsSync(release) && /^ID=debian$/m.test(readFileSync(release, 'utf8'));
  return isDebian && process.getuid?.() === 0;
}

/** Asks no questions, and waits for a new machine that is still installing packages of its own. */
function aptGet(...args: string[]): void {
  const unattended = ['-o', 'DPkg::Lock::Timeout=300', '-o', 'DPkg::Options::=--force-confold'];
  run('apt-get', [...unattended, ...args], { DEBIAN_FRONTEND: 'noninteractive' });
}

export function installChromiumIfMissing(): void {
  if (findChromium()) return;
  if (isRootOnDebian()) {
    aptGet('update');
    aptGet('install', '--yes', 'chromium');
  } else {
    run('npx', ['playwright', 'install', '--no-shell', 'chromium']);
  }
}

export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-sync',
    ],
  };
}

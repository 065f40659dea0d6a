import type postgres from 'postgres';

import { connectDatabase } from '@/dev/testing/database';
import { backUpBand, purgeBandTombstones } from '@/dev/testing/syncDatabase';
import { SyncTestDevice } from '@/dev/testing/syncTestDevice';
import { DAY_MS } from '@/lib/library/retention';

import { findBrokenLinks, findDivergence } from './invariants';
import { Oracle } from './oracle';
import { SeededRandom } from './seededRandom';
import { SteppedSync } from './steppedSync';
import { userActions } from './userActions';

const clockOffsetsMs = [0, 20_000, -3_600_000, 3 * DAY_MS, -400 * DAY_MS];
const startTimeMs = Date.UTC(2027, 0, 1);
// Later edits overwrite earlier ones, so a check only at the end would miss most divergence.
const operationsPerCheck = 250;
const maxSettlingRoundCount = 6;

export interface SimulationOptions {
  seed: number;
  operationCount: number;
  /** A restore loses merge bases, so extra conflict copies are then allowed. */
  restoresServer?: boolean;
}

export interface SimulationReport {
  /** Empty if every check passed. */
  errors: string[];
  eventCounts: Record<string, number>;
}

class Simulation {
  private readonly random: SeededRandom;
  private readonly oracle: Oracle;
  private readonly runningSyncs = new Map<SyncTestDevice, SteppedSync>();
  private readonly conflictCopyKeys = new Set<string>();
  private readonly eventCounts: Record<string, number> = {};
  private restoreBackup: (() => Promise<void>) | undefined;
  private operationIndex = 0;

  constructor(
    private readonly options: SimulationOptions,
    private readonly devices: readonly SyncTestDevice[],
    private readonly sql: postgres.Sql,
  ) {
    this.random = new SeededRandom(options.seed);
    this.oracle = new Oracle(options.restoresServer ?? false);
    for (const [index, device] of devices.entries()) {
      device.clockOffsetMs = clockOffsetsMs[index] ?? 0;
      device.readClock = (): number => startTimeMs + this.operationIndex * 1000;
    }
  }

  async run(): Promise<SimulationReport> {
    const { operationCount } = this.options;
    let errors: string[] = [];
    while (this.operationIndex < operationCount && errors.length === 0) {
      const checkIndex = Math.min(this.operationIndex + operationsPerCheck, operationCount);
      for (; this.operationIndex < checkIndex; this.operationIndex += 1) {
        await this.runOperation();
        await this.advanceSyncs();
        await this.maintainServer();
      }
      await this.settleDevices();
      errors = await this.findErrors();
    }
    const totals = { operations: this.operationIndex, conflictCopies: this.conflictCopyKeys.size };
    return { errors, eventCounts: { ...totals, ...this.eventCounts } };
  }

  private get bandId(): string {
    return this.devices[0]?.account.requireAccount().id ?? '';
  }

  private countEvent(name: string): void {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
  }

  /** One user action or the start of one sync, on a random device. */
  private async runOperation(): Promise<void> {
    const { random, oracle } = this;
    const deviceIndex = random.nextInt(this.devices.length);
    const device = this.devices[deviceIndex];
    const action = random.pickItem(userActions);
    if (!device || !action) return;

    const isSyncing = this.runningSyncs.has(device);
    if (!isSyncing && random.nextBoolean(35)) {
      this.countEvent(this.runningSyncs.size > 0 ? 'overlappingSyncs' : 'soloSyncs');
      this.runningSyncs.set(device, new SteppedSync(device));
      return;
    }
    this.countEvent(isSyncing ? 'actionsDuringSync' : 'actionsBetweenSyncs');
    const context = { device, deviceIndex, random, oracle };
    await oracle.observeUserAction(device.library, () => action(context));
  }

  private async advanceSyncs(): Promise<void> {
    for (const [device, sync] of this.runningSyncs) {
      const fault = this.random.nextBoolean(10)
        ? this.random.pickItem(['drop', 'kill'] as const)
        : undefined;
      await sync.advance(fault, this.random.nextInt(3));
      if (!sync.isFinished) continue;
      this.runningSyncs.delete(device);
      if (sync.hasFailed) this.countEvent(fault === 'drop' ? 'droppedMessages' : 'kills');
    }
  }

  private async dropRunningSyncs(): Promise<void> {
    for (const sync of this.runningSyncs.values()) await sync.advance('drop');
    this.runningSyncs.clear();
  }

  private async maintainServer(): Promise<void> {
    if (this.random.nextBoolean(1)) {
      this.countEvent('purges');
      await purgeBandTombstones(this.sql, this.bandId);
    }
    if (!this.options.restoresServer || !this.random.nextBoolean(3)) return;
    if (this.restoreBackup) {
      this.countEvent('serverRestores');
      await this.dropRunningSyncs();
      await this.restoreBackup();
      this.restoreBackup = undefined;
    } else {
      this.restoreBackup = await backUpBand(this.sql, this.bandId);
    }
  }

  /** Syncs without faults until a round changes nothing on the server. */
  private async settleDevices(): Promise<void> {
    await this.dropRunningSyncs();
    const readRevision = async (): Promise<unknown> =>
      (await this.sql`select revision from private.bands where id = ${this.bandId}`)[0]?.revision;
    for (let round = 0; round < maxSettlingRoundCount; round += 1) {
      const revision = await readRevision();
      for (const device of this.devices) await device.sync();
      if (revision === (await readRevision())) return;
    }
    throw new Error(`Devices still upload after ${maxSettlingRoundCount} rounds without edits.`);
  }

  private async findErrors(): Promise<string[]> {
    const rows = await this.sql`
      select kind, id, hash from public.manifest where band_id = ${this.bandId} and not deleted`;
    const serverHashes = new Map(rows.map(({ kind, id, hash }) => [`${kind}/${id}`, hash]));

    const errors: string[] = [];
    for (const [index, device] of this.devices.entries()) {
      const { library } = device;
      const deviceErrors = [
        ...library.pending().map(({ entityType, id }) => `${entityType}/${id} is still pending.`),
        ...findDivergence(library, serverHashes),
        ...(await findBrokenLinks(device)),
        ...this.oracle.findLostEdits(library),
      ];
      if (!this.options.restoresServer) {
        deviceErrors.push(
          ...this.oracle.findResurrectedSongs(library),
          ...this.oracle.findSingleWriterErrors(library),
        );
      }
      errors.push(...deviceErrors.map((error) => `Device ${index}: ${error}`));
      for (const [key, { record }] of library.entries) {
        if (record.conflictOf) this.conflictCopyKeys.add(key);
      }
    }
    return errors;
  }
}

/** Runs five devices of a new band against the local emulator. One `seed` gives one history. */
export async function runSimulation(options: SimulationOptions): Promise<SimulationReport> {
  const devices = await SyncTestDevice.createBand(clockOffsetsMs.length);
  const sql = connectDatabase();
  try {
    return await new Simulation(options, devices, sql).run();
  } finally {
    await sql.end();
  }
}

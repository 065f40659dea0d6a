import type { RecordStore } from '@/lib/library/recordStore';

/** A device's record storage in memory. Open a library on the same store again to "restart". */
export function memoryRecordStore(rows = new Map<string, string>()): RecordStore {
  return {
    readAll: async () => [...rows],
    write: async (written) => written.forEach(([key, text]) => rows.set(key, text)),
    remove: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}

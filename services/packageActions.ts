import type { AccountStore } from '@/lib/account/accountStore';
import type { SavedPackage } from '@/lib/package/exportPackage';
import type { ImportedItem } from '@/lib/package/importReport';
import type { PackageTask } from '@/lib/package/packageTask';
import { Refusal } from '@/lib/refusal';

import { pickPackageFile } from './packagePicker';

export type PackageAction =
  | { type: 'importFile' | 'exportLibrary' | 'importFromAccount' | 'saveFromAccount' }
  | { type: 'exportSetlist'; setlistId: string };

export type PackageResult = { importedItems: ImportedItem[] } | SavedPackage;

type TaskOptions = Omit<PackageTask, 'zipPlatform'>;
type PackageTools = typeof import('./packageTools');

async function prepareTask(
  options: TaskOptions,
): Promise<{ tools: PackageTools; task: PackageTask }> {
  options.onProgress({ label: 'Getting ready', fraction: 0 });
  // On the web the dynamic import is a network request, unless the service worker has cached it.
  const tools = await import('./packageTools').catch((cause: unknown) => {
    const message = 'This part of Footlines could not be loaded. Go online and reload the page.';
    throw new Refusal(message, { cause });
  });
  return { tools, task: { ...options, zipPlatform: tools.zipPlatform } };
}

async function importPickedFile(options: TaskOptions): Promise<PackageResult | undefined> {
  // Before loading any code: a browser opens its picker only shortly after a user gesture.
  const asset = await pickPackageFile();
  if (!asset) return undefined;

  const { tools, task } = await prepareTask(options);
  const zipFile = tools.openPickedZip(asset);
  try {
    return { importedItems: await tools.importPackage(zipFile, task) };
  } finally {
    zipFile.release();
  }
}

/** Resolves to undefined, without reporting progress, if the user cancels the file picker. */
export async function runPackageAction(
  action: PackageAction,
  accountStore: AccountStore,
  options: TaskOptions,
): Promise<PackageResult | undefined> {
  if (action.type === 'importFile') return importPickedFile(options);

  const { tools, task } = await prepareTask(options);
  switch (action.type) {
    case 'exportLibrary':
      return tools.exportLibrary(task);
    case 'exportSetlist':
      return tools.exportSetlist(action.setlistId, task);
    case 'importFromAccount':
      return { importedItems: await tools.importAccountPackage(accountStore, task) };
    case 'saveFromAccount':
      return tools.saveAccountPackage(accountStore, task);
  }
}

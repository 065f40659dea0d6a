import type { Locator } from '@playwright/test';

/** Drags `files` over `target`, and returns a function that drops them. */
export async function dragFiles(
  target: Locator,
  files: readonly { name: string; buffer: Buffer }[],
): Promise<() => Promise<void>> {
  const dataTransfer = await target.page().evaluateHandle(
    (entries) => {
      const transfer = new DataTransfer();
      for (const { name, bytes } of entries) transfer.items.add(new File([bytes], name));
      return transfer;
    },
    files.map(({ name, buffer }) => ({ name, bytes: new Uint8Array(buffer) })),
  );
  await target.dispatchEvent('dragenter', { dataTransfer });
  return () => target.dispatchEvent('drop', { dataTransfer });
}

import { Reader } from '@zip.js/zip.js/index.cjs';

const blockBytes = 128 * 1024;
const maxBlockCount = 128;

/**
 * A zip.js reader that serves small reads from cached blocks. Each Blob read is a round trip to the
 * browser process, and a package can hold thousands of small files.
 */
export class CachedBlobReader extends Reader<Blob> {
  private readonly blocksByOffset = new Map<number, Promise<ArrayBuffer>>();

  constructor(private readonly blob: Blob) {
    super(blob);
    this.size = blob.size;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    const offsetInBlock = offset % blockBytes;
    if (offsetInBlock + length > blockBytes) {
      return new Uint8Array(await this.blob.slice(offset, offset + length).arrayBuffer());
    }
    const block = await this.readBlock(offset - offsetInBlock);
    return new Uint8Array(block.slice(offsetInBlock, offsetInBlock + length));
  }

  private readBlock(offset: number): Promise<ArrayBuffer> {
    const cachedBlock = this.blocksByOffset.get(offset);
    if (cachedBlock) return cachedBlock;
    if (this.blocksByOffset.size === maxBlockCount) this.blocksByOffset.clear();
    const block = this.blob.slice(offset, offset + blockBytes).arrayBuffer();
    this.blocksByOffset.set(offset, block);
    return block;
  }
}

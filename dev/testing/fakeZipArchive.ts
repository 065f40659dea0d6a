// A stand-in for react-native-zip-archive's native module, on expo-file-system's in-memory disk.
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { ZipEntry } from 'react-native-zip-archive';

/** A fake archive is a JSON array of these. `size` is the declared size. */
interface FakeEntry {
  path: string;
  bytes: number[];
  size: number;
}

// The native module does not percent-decode, so a path is taken literally.
const toUri = (nativePath: string): string => new File('file:///', nativePath).uri;
const readEntries = (nativePath: string): Promise<FakeEntry[]> =>
  new File(toUri(nativePath)).json();

function listFiles(directory: Directory, prefix = ''): FakeEntry[] {
  return directory
    .list()
    .flatMap((item) =>
      item instanceof Directory
        ? listFiles(item, `${prefix}${item.name}/`)
        : { path: prefix + item.name, bytes: [...item.bytesSync()], size: item.size },
    );
}

export const NO_COMPRESSION = 0;

export async function listContents(source: string): Promise<ZipEntry[]> {
  return (await readEntries(source)).map(({ path, size }) => ({
    path,
    size,
    compressedSize: size,
    isDirectory: false,
    isEncrypted: false,
  }));
}

export async function unzip(source: string, target: string): Promise<string> {
  for (const { path, bytes } of await readEntries(source)) {
    const segments = path.split(Platform.OS === 'android' ? /[/\\]/ : '/');
    const file = new File(toUri(target), ...segments);
    file.create({ intermediates: true });
    file.write(new Uint8Array(bytes));
  }
  return target;
}

export async function zip(source: string, target: string): Promise<string> {
  new File(toUri(target)).write(JSON.stringify(listFiles(new Directory(toUri(source)))));
  return target;
}

// The single entry point to the package code and the zip libraries, which load as one lazy chunk.
export { importAccountPackage, saveAccountPackage } from '@/lib/package/downloadPackage';
export { exportLibrary, exportSetlist } from '@/lib/package/exportPackage';
export { importPackage } from '@/lib/package/importPackage';

export { openPickedZip, zipPlatform } from './zipPlatform';

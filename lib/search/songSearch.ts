export { searchRecords as searchSongs } from './recordSearch';

import type { Scene } from './scene';

export const scenes: Scene[] = [
  { name: 'first-run', journal: 'empty' },
  { name: 'launch-failed', journal: {}, databaseFault: 'unreadable' },
  { name: 'launch-newer-database', journal: {}, databaseFault: 'newer' },
];

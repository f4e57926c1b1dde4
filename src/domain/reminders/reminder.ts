export interface Reminder {
  id: string;
  sourceType: 'document' | 'rule';
  sourceId: string;
  fireAt: number;
  notificationId: string;
  status: 'scheduled' | 'fired' | 'cancelled';
  title: string;
  body: string;
}

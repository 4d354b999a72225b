import type {ServiceContext} from '../serviceContext.ts';

export interface SyncContext extends Pick<ServiceContext, 'database' | 'api' | 'clock' | 'userId'> {
  deviceName: string;
}

import type {Visit} from '../schemas/route.ts';

/** What a user did at a customer: a sale, the delivery of an order, a collection, or a visit with that outcome. */
export type StopEventKind = Visit['outcome'] | 'delivery' | 'collection';

export type StopStatus = StopEventKind | 'pending';

const STATUS_PRECEDENCE: StopEventKind[] = ['order', 'delivery', 'collection', 'noOrder', 'closed'];

/** The best result of the day takes precedence, so a customer who was closed at first and bought later counts as a sale. */
export function getStopStatus(eventKinds: readonly StopEventKind[]): StopStatus {
  return STATUS_PRECEDENCE.find(kind => eventKinds.includes(kind)) ?? 'pending';
}

export function moveStop<Stop>(stops: readonly Stop[], sourceIndex: number, targetIndex: number): Stop[] {
  const reorderedStops = stops.filter((_stop, index) => index !== sourceIndex);
  reorderedStops.splice(targetIndex, 0, stops[sourceIndex]);
  return reorderedStops;
}

import {useQuery} from '@tanstack/react-query';
import type {PositionResult} from '../platform/types.ts';
import {usePlatform} from './core/index.ts';

/** Requests the device's position, and permission if necessary. Returns null until the OS responds. */
export function useUserPosition(): PositionResult | null {
  const {location} = usePlatform();
  const {data} = useQuery({
    queryKey: ['userPosition'],
    queryFn: () => location.getCurrentPosition(),
    staleTime: Infinity,
    gcTime: 0,
  });
  return data ?? null;
}

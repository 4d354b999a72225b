import {useQuery} from '@tanstack/react-query';
import type {PositionResult} from '../platform/types.ts';
import {usePlatform} from './core/index.ts';

/** Asks for the device's position, and for permission if necessary. Returns null until the OS answers. */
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

import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Declaration} from '@trajin/domain';
import {getDeclaration, refreshDeclaration} from '../../services/verifactu/declaration.ts';
import {useIsOffline, usePlatform, useServerQuery, useServiceContext, useWorkspace} from '../core/index.ts';

export function useDeclaration(): UseQueryResult<Declaration> {
  const {keyValueStore} = usePlatform();
  return useServerQuery(['declaration'], ({api}) => getDeclaration(api, keyValueStore));
}

/** Updates the cached declaration once per launch, as soon as there is a connection. */
export function useDeclarationRefresh(): void {
  const {keyValueStore} = usePlatform();
  const {api} = useServiceContext();
  const {company} = useWorkspace();
  const isOffline = useIsOffline();
  useQuery({
    queryKey: ['declarationRefresh'],
    queryFn: () => refreshDeclaration(api, keyValueStore),
    enabled: company.verifactu && !isOffline,
    staleTime: Infinity,
    notifyOnChangeProps: [],
  });
}

import {useLocalQuery} from './core/index.ts';

interface NameOption {
  value: string;
  label: string;
}

/** The rows of a small table as picker options, by name, without the deleted ones. Empty while they load. */
export function useNameOptions(table: 'priceLists' | 'routes' | 'users'): NameOption[] {
  const {data} = useLocalQuery(['nameOptions', table], async ({rows}) =>
    (await rows.listNames(table)).map(({id, name}) => ({value: id, label: name})),
  );
  return data ?? [];
}

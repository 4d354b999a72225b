import type {ReactNode} from 'react';
import {TwoPane, useLayout} from '../../components/index.ts';

interface MapLayoutProps {
  list: ReactNode;
  map: ReactNode;
}

/** The stops beside the map on a wide window, and under it on a narrow one. */
export function MapLayout({list, map}: MapLayoutProps): ReactNode {
  return useLayout().isTwoPane ? (
    <TwoPane left={list} right={map} />
  ) : (
    <>
      {map}
      {list}
    </>
  );
}

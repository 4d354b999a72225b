import type {PropsWithChildren, ReactNode} from 'react';
import {StatusBadge, type StatusBadgeProps} from '../basics/StatusBadge.tsx';
import {Text} from '../basics/Text.tsx';
import {DetailList, type DetailListProps} from '../rows/DetailList.tsx';
import {SplitLine} from '../rows/SplitLine.tsx';
import {Card} from './Card.tsx';

export interface StatusCardProps extends PropsWithChildren, Partial<DetailListProps> {
  title: string;
  badge?: StatusBadgeProps;
  onPress?(): void;
}

export function StatusCard({title, badge, details, onPress, children}: StatusCardProps): ReactNode {
  return (
    <Card onPress={onPress}>
      <SplitLine left={<Text variant="strong">{title}</Text>} right={badge && <StatusBadge {...badge} />} />
      {details && <DetailList details={details} />}
      {children}
    </Card>
  );
}

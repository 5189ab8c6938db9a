import type { ReactNode } from 'react';
import { joinLabels } from '@/locales/labels';
import { AppText } from './AppText';
import { RowControl, type RowControlProps } from './RowControl';

interface ListRowProps extends Partial<Omit<RowControlProps, 'children'>> {
  title: string;
  detail?: string;
}

export function ListRow({ title, detail, ...rowProps }: ListRowProps): ReactNode {
  return (
    <RowControl label={joinLabels(title, detail)} {...rowProps}>
      <AppText variant={detail ? 'bodyStrong' : 'body'}>{title}</AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textSubtle">
          {detail}
        </AppText>
      )}
    </RowControl>
  );
}

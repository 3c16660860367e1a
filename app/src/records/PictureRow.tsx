/** Rows that start with a picture. It moves aside where large text needs the whole width. */
import type { ComponentProps, ReactNode } from 'react';
import { Column, Row } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { useIsCompact } from '../ui/text-scale';

export function PictureRow({ picture, children }: { picture: ReactNode; children: ReactNode }) {
  if (useIsCompact()) {
    return (
      <Column gap="xs" align="flex-start">
        {picture}
        {children}
      </Column>
    );
  }
  return (
    <Row>
      {picture}
      <Column fill gap="xs">
        {children}
      </Column>
    </Row>
  );
}

type PictureListRowProps = Omit<ComponentProps<typeof ListRow>, 'leading'> & { picture: ReactNode };

export function PictureListRow({ picture, children, ...rowProps }: PictureListRowProps) {
  const isCompact = useIsCompact();
  return (
    <ListRow {...rowProps} leading={!isCompact && picture}>
      {isCompact && picture}
      {children}
    </ListRow>
  );
}

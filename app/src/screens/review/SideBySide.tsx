import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { useIsWideLayout } from '../../ui/text-scale';

/** Two equal columns where there is room, and otherwise one above the other. */
export function SideBySide({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  const isWide = useIsWideLayout();
  const Layout = isWide ? Row : Column;
  return (
    <Layout gap="lg" align="stretch">
      <Column fill={isWide}>{first}</Column>
      <Column fill={isWide}>{second}</Column>
    </Layout>
  );
}

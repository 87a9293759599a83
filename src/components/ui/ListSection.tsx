import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';

interface ListSectionProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

/** A titled card of rows, as a direct child of `Screen`. */
export function ListSection({ title, detail, children }: ListSectionProps) {
  return (
    <>
      <SectionHeader title={title} detail={detail} />
      <ListCard>{children}</ListCard>
    </>
  );
}

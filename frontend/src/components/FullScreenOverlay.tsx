import type { ReactNode } from 'react';
import { Overlay } from './Overlay';
import { Page } from './Page';
import { PageHeader } from './PageHeader';

interface FullScreenOverlayProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

export function FullScreenOverlay({ title, onClose, footer, children }: FullScreenOverlayProps) {
  return (
    <Overlay label={title} onClose={onClose}>
      <Page footer={footer}>
        <PageHeader title={title} onClose={onClose} />
        {children}
      </Page>
    </Overlay>
  );
}

import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/ui';

export function Scanner(): ReactElement {
  return (
    <EmptyState
      icon="qr-code-outline"
      title="Got an invite?"
      hint="Scan its QR code with your phone's camera app, or paste its link here."
    />
  );
}

import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { leaveScreen, StackHeader } from '@/components/screen-headers';

type VerifyHeaderProps = { canPostpone: boolean; onBack?(): void };

export function VerifyHeader({ canPostpone, onBack }: VerifyHeaderProps): ReactNode {
  return (
    <StackHeader
      title="Verify identity"
      onBack={onBack}
      trailing={canPostpone && <Button label="Later" variant="plain" onPress={leaveScreen} />}
    />
  );
}

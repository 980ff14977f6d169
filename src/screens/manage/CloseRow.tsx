import { useState } from 'react';
import { DangerRow, ReasonSheet, ask } from '../../components';
import { CircleX } from '../../components/icons';

interface CloseRowProps {
  title: string;
  /** What closing will do. */
  effect: string;
  standing: 'owner' | 'staff';
  onClose(reason?: string): Promise<unknown>;
}

/** Closes an item. Its owner only confirms; staff tell the owner why. */
export function CloseRow({ title, effect, standing, onClose }: CloseRowProps) {
  const [explaining, setExplaining] = useState(false);

  async function start() {
    if (standing === 'staff') {
      setExplaining(true);
    } else if (await ask({ tone: 'danger', title, text: effect, yes: title })) {
      await onClose();
    }
  }

  return (
    <>
      <DangerRow icon={CircleX} title={title} onPress={start} />
      {explaining && (
        <ReasonSheet
          title={title}
          hint={effect}
          action={title}
          onClose={() => setExplaining(false)}
          onSubmit={onClose}
        />
      )}
    </>
  );
}

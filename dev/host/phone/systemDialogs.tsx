// The system's permission question and its settings page. Each takes the focus,
// and gives it back when it closes.
import { useObservable } from '@forefeel/mobile/src/hooks/useObservable';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import type { PhoneSystem } from '../standIns/PhoneSystem';
import { Switch } from '../Switch';

interface SystemDialogProps {
  role: 'dialog' | 'alertdialog';
  title: string;
  note: string;
  children: ReactNode;
}

function SystemDialog({ role, title, note, children }: SystemDialogProps) {
  const box = useRef<HTMLDivElement>(null);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => {
    box.current?.querySelector<HTMLElement>('input, button')?.focus();
    return () => opener?.focus();
  }, [opener]);
  return (
    <div className="scrim">
      <div
        ref={box}
        className="system-dialog"
        role={role}
        aria-labelledby="dialog-title"
        aria-describedby="dialog-note"
      >
        <h2 id="dialog-title">{title}</h2>
        <p id="dialog-note">{note}</p>
        {children}
      </div>
    </div>
  );
}

export function PermissionQuestion({ system }: { system: PhoneSystem }) {
  return (
    <SystemDialog
      role="alertdialog"
      title="Allow Forefeel to use the camera?"
      note="Here the camera looks at a built-in room. Your webcam stays off unless you choose it."
    >
      <button className="button main" onClick={() => system.allowCamera(true)}>
        Allow
      </button>
      <button className="button" onClick={() => system.allowCamera(false)}>
        Don&apos;t allow
      </button>
    </SystemDialog>
  );
}

export function SystemSettings({ system }: { system: PhoneSystem }) {
  const permission = useObservable(system.permission);
  return (
    <SystemDialog
      role="dialog"
      title="System settings"
      note="What Forefeel may use on this phone."
    >
      <Switch
        label="Allow the camera"
        isOn={permission === 'granted'}
        onChange={allowed => system.allowCamera(allowed)}
      />
      <button
        className="button main"
        onClick={() => system.setForeground(true)}
      >
        Back to Forefeel
      </button>
    </SystemDialog>
  );
}

// Launches the core, and shows the screens once the stored records are loaded.
import { createCore, type Core } from '@forefeel/shared';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';

import type { AppServices } from '../services/types';

type AppCore = Core & { services: AppServices };

const CoreContext = createContext<AppCore | null>(null);

interface CoreProviderProps {
  services: AppServices;
  onLaunch?: (core: Core) => void;
  children: ReactNode;
}

export function CoreProvider({
  services,
  onLaunch,
  children,
}: CoreProviderProps) {
  const [launched, setLaunched] = useState<AppCore | null>(null);

  useEffect(() => {
    const core = createCore(services);
    void core.launch().then(() => {
      if (!core.appScope.isOpen) return;
      setLaunched({ ...core, services });
      onLaunch?.(core);
    });
    return () => {
      core.close();
      setLaunched(null);
    };
  }, [services, onLaunch]);

  return launched && <CoreContext value={launched}>{children}</CoreContext>;
}

export function useCore(): AppCore {
  const core = useContext(CoreContext);
  if (!core) throw new Error('useCore needs a CoreProvider above it');
  return core;
}

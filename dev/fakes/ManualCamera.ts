// A camera whose frames are handed to it: by a test, a replay or the dev host.
import type {
  Camera,
  CameraFeed,
  CameraPermission,
  Frame,
  Mode,
} from '@forefeel/shared';

interface Run {
  mode: Mode;
  torch: boolean;
  halfRate: boolean;
  captures: number;
  waiter: { resolve(frame: Frame): void; reject(error: Error): void } | null;
}

export class ManualCamera implements Camera {
  access: CameraPermission = 'granted';
  /** Null while the camera is off. */
  run: Run | null = null;
  timesOpened = 0;

  permission(): CameraPermission {
    return this.access;
  }

  async requestPermission(): Promise<void> {
    if (this.access === 'unasked') this.access = 'granted';
  }

  open(mode: Mode): CameraFeed {
    if (this.run) throw new Error('The camera is already open');
    const run: Run = {
      mode,
      torch: false,
      halfRate: false,
      captures: 0,
      waiter: null,
    };
    this.run = run;
    this.timesOpened++;
    return {
      next: () =>
        new Promise((resolve, reject) => (run.waiter = { resolve, reject })),
      setHalfRate: halved => void (run.halfRate = halved),
      lightTorch: async () => void (run.torch = true),
      close: () => {
        if (this.run === run) this.run = null;
      },
    };
  }

  /** One capture. The frame is made only if it is wanted; says whether it was. */
  capture(makeFrame: () => Frame): boolean {
    const { run } = this;
    if (!run || this.access !== 'granted') return false;
    const isSkipped = run.captures++ % 2 === 1 && run.halfRate;
    const { waiter } = run;
    if (!waiter || isSkipped) return false;
    run.waiter = null;
    try {
      waiter.resolve(makeFrame());
    } catch (error) {
      waiter.reject(error as Error);
    }
    return true;
  }
}

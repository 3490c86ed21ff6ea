import { useRef, useState } from 'react';
import type { ProgressListener } from '../../services/backup/progress';

/** The longest that a task runs between two chances for the screen to draw and handle touches. */
const TIME_SLICE_MS = 50;

const yieldToRenderer = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve));

const waitForPaint = async (): Promise<void> => {
  await yieldToRenderer();
  await new Promise(resolve => requestAnimationFrame(resolve));
  await yieldToRenderer();
};

type Progress = {
  /** Null while no task is running. */
  fraction: number | null;
  /** Does nothing while another task is running. */
  runTask: (
    task: (onProgress: ProgressListener) => Promise<void>,
  ) => Promise<void>;
};

export const useProgress = (): Progress => {
  const [fraction, setFraction] = useState<number | null>(null);
  const isRunning = useRef(false);

  const runTask: Progress['runTask'] = async task => {
    if (isRunning.current) return;
    isRunning.current = true;
    let sliceDeadline = 0;
    const reportProgress: ProgressListener = async nextFraction => {
      setFraction(nextFraction);
      if (performance.now() < sliceDeadline) return;
      await yieldToRenderer();
      sliceDeadline = performance.now() + TIME_SLICE_MS;
    };
    try {
      setFraction(0);
      // The task's first step can occupy the thread for many frames.
      await waitForPaint();
      await task(reportProgress);
    } finally {
      isRunning.current = false;
      setFraction(null);
    }
  };

  return { fraction, runTask };
};

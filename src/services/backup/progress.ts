/** `fraction` is from 0 to 1. Work waits for the result, so a listener can let the screen draw. */
export type ProgressListener = (fraction: number) => Promise<void> | void;

/** Maps the progress of one stage onto the interval from `start` to `end` of the whole task. */
export const scaleProgress =
  (
    onProgress: ProgressListener,
    start: number,
    end: number,
  ): ProgressListener =>
  fraction =>
    onProgress(start + fraction * (end - start));

/**
 * Returns a function that runs `task` with no overlap. Calls made during a run share one more
 * run, so each returned promise settles after a run that began after its call.
 */
export const coalesceCalls = (task) => {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  const startRun = () => {
    isRunQueued = false;
    return task();
  };
  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
};

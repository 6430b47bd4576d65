/** Gives the way to switch to a newer release once one is ready. A phone's store does that by itself. */
export const useNewRelease = (): (() => void) | null => null;

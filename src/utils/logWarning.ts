/** The app's only log call. Never pass text that a user wrote. */
export const logWarning = (message: string, cause?: unknown): void => {
  console.warn(cause instanceof Error ? `${message}: ${cause.message}` : message);
};

export interface System {
  /** False in the background. A system prompt over the app still counts as in front. */
  isInFront(): boolean;
  /** Returns a function that stops the reports. */
  onFrontChange(listener: (isInFront: boolean) => void): () => void;
  /** Stops the screen from locking until the returned function is called. */
  keepAwake(reason: string): () => void;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface CameraPlatform {
  /** Rejects when this device cannot scan at all. */
  prepare(): Promise<void>;
  openSettings(): Promise<void>;
  /** Whether the system can show its prompt again after a refusal. */
  canPromptAgain: boolean;
  /** Calls back whenever the user may have changed the permission. */
  watchPermission(listener: () => void): () => void;
}

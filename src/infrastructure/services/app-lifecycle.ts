/** Only iOS reports `inactive`. Android reports `background` whenever another activity covers the app. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** True on Android, where a picker, share sheet or permission prompt moves the app to `background`. */
  systemUiCausesBackground: boolean;
  getState(): LifecycleState;
  /** Returns a function that unsubscribes `listener`. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}

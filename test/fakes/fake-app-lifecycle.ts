import type { AppLifecycle, LifecycleState } from '../../src/infrastructure/services/app-lifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  systemUiCausesBackground = false;
  private state: LifecycleState = 'active';
  private readonly listeners = new Set<(state: LifecycleState) => void>();

  getState(): LifecycleState {
    return this.state;
  }

  subscribe(listener: (state: LifecycleState) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setState(state: LifecycleState): void {
    this.state = state;
    for (const listener of [...this.listeners]) listener(state);
  }
}

import { createContext } from "react";

export interface KeypadTarget {
  readonly press: (key: string) => void;
  readonly next: () => void;
}

/** Joins a screen's keypad to the number field that last had the focus. */
export class KeypadLink {
  private focused: KeypadTarget | null = null;
  private fallback: KeypadTarget | null = null;
  private finished = false;

  /** Where the keys go. */
  get target(): KeypadTarget | null {
    return this.finished ? null : (this.focused ?? this.fallback);
  }

  /** The last field is done, so the keys go nowhere until a field takes the focus again. */
  finish(): void {
    this.finished = true;
  }

  focus(target: KeypadTarget): void {
    this.focused = target;
    this.finished = false;
  }

  /** It takes the keys while no other field has had the focus, until the result is called. */
  fallBackTo(target: KeypadTarget): () => void {
    this.fallback = target;
    return () => {
      this.fallback = this.fallback === target ? null : this.fallback;
    };
  }

  release(target: KeypadTarget): void {
    this.focused = this.focused === target ? null : this.focused;
  }
}

export const KeypadContext = createContext(new KeypadLink());

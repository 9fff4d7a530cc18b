import { createContext } from "react";

export interface KeypadTarget {
  readonly press: (key: string) => void;
  readonly next: () => void;
}

/** Joins a screen's keypad to the number field that last had the focus. */
export class KeypadLink {
  private focused: KeypadTarget | null = null;
  private fallback: KeypadTarget | null = null;

  /** Where the keys go. */
  get target(): KeypadTarget | null {
    return this.focused ?? this.fallback;
  }

  focus(target: KeypadTarget): void {
    this.focused = target;
  }

  /** It takes the keys while no other field has had the focus. */
  fallBackTo(target: KeypadTarget): void {
    this.fallback = target;
  }

  release(target: KeypadTarget): void {
    this.focused = this.focused === target ? null : this.focused;
    this.fallback = this.fallback === target ? null : this.fallback;
  }
}

export const KeypadContext = createContext(new KeypadLink());

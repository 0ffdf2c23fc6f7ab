/** Keeps the app out of screenshots, screen recordings and the app switcher. */
export interface ScreenProtection {
  /** Call after the first render, when the app has a window. Returns the function that ends the protection. */
  startProtection(): () => void;
  /** Lifts the protection where it would blank video. Returns the function that restores it. */
  allowVideo(): () => void;
}

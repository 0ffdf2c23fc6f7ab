import { useState } from 'react';

/** The state of an inline editor. An error opens it, and it stays open while the user corrects the error. */
export function useExpansion(hasError: boolean, isInitiallyExpanded = false) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (hasError && !isExpanded) setIsExpanded(true);
  return { isExpanded, toggleExpansion: () => setIsExpanded(!isExpanded) };
}

import type { ReactTestInstance } from 'react-test-renderer';

/** The native views around `element`, from the innermost. */
export function getHostAncestors({ parent }: ReactTestInstance): ReactTestInstance[] {
  if (!parent) return [];
  const outerAncestors = getHostAncestors(parent);
  return typeof parent.type === 'string' ? [parent, ...outerAncestors] : outerAncestors;
}

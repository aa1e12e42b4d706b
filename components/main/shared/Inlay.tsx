import { createContext, type Context, type ReactElement, type ReactNode } from 'react';

/**
 * A provider that takes content, and the place below it where that content shows. The views in between keep
 * the same props when the content changes, and are not drawn again.
 * Each use makes its own, since React wakes every reader of a changed context, even below a nearer provider.
 */
export function createInlay(): [Context<ReactNode>, ReactElement] {
  const Inlay = createContext<ReactNode>(null);
  const place = <Inlay.Consumer>{(content) => content}</Inlay.Consumer>;
  return [Inlay, place];
}

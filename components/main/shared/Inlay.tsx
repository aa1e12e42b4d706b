import { createContext, type ReactNode } from 'react';

/**
 * `<Inlay value={content}>` puts its content where `INLAY` stands below it. The views in between then keep
 * the same props when the content changes, and are not drawn again.
 */
export const Inlay = createContext<ReactNode>(null);

export const INLAY = <Inlay.Consumer>{(content) => content}</Inlay.Consumer>;

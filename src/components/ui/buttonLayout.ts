import { createContext } from 'react';

/** Buttons in a dialog or footer share its width; a compact footer puts each icon above its label. */
type ButtonLayout = 'standalone' | 'dialog' | 'footer' | 'compactFooter';

export const ButtonLayoutContext = createContext<ButtonLayout>('standalone');

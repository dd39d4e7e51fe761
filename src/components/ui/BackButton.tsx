import type { ReactNode, RefObject } from 'react';
import { createContext, useContext, useRef } from 'react';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import type { PressHandler } from './Touchable';

const BackPressContext = createContext<RefObject<number> | undefined>(
  undefined,
);

/** Makes all BackButtons below it count as one control for a double tap. */
export function BackPressProvider({ children }: { children: ReactNode }) {
  const lastPressAtMsRef = useRef(-Infinity);
  return (
    <BackPressContext value={lastPressAtMsRef}>{children}</BackPressContext>
  );
}

interface BackButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
}

/** Every header has it at the same point, so the second tap of a double tap lands on the previous screen's. */
export function BackButton(props: BackButtonProps) {
  return (
    <IconButton
      {...props}
      tone="default"
      lastPressAtMsRef={useContext(BackPressContext)}
    />
  );
}

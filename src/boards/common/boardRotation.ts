import { createContext, useContext } from 'react';
import { DialogContext } from '../../modals/dialogContext';

export const BoardRotationContext = createContext(false);

/** Whether the enclosing dialog, or else the enclosing board, is turned by 180°. */
export function useIsViewRotated(): boolean {
  const isBoardRotated = useContext(BoardRotationContext);
  return useContext(DialogContext)?.isRotated ?? isBoardRotated;
}

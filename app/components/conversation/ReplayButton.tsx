import {useTheme} from '../../context/ThemeContext';
import type {DoneTurn} from '../../types/conversation';
import {IconButton} from '../IconButton';
import {useReplayAction} from './useReplayAction';

interface ReplayButtonProps {
  turn: DoneTurn;
  isProminent: boolean;
}

export function ReplayButton({turn, isProminent}: ReplayButtonProps) {
  const {colors, sides} = useTheme();
  const action = useReplayAction(turn);
  if (!action) {
    return null;
  }
  return (
    <IconButton
      {...action}
      color={isProminent ? sides[turn.side].accent : colors.textSecondary}
      backgroundColor={isProminent ? colors.control : undefined}
      iconSize={isProminent ? 24 : 20}
    />
  );
}

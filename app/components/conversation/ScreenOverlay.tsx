import {useAppSelector} from '../../redux/hooks';
import {selectTurn} from '../../redux/selectors/conversation';
import {ConsentSheet} from './ConsentSheet';
import {EditSheet} from './EditSheet';
import {FullScreenTurn} from './FullScreenTurn';
import {useHalf} from './HalfContext';
import {isScreenOverlay} from './overlay';
import type {Overlay} from './overlay';

/** Renders this half's overlay if it is one that covers both halves. */
export function ScreenOverlay({overlay}: {overlay: Overlay | null}) {
  const {side} = useHalf();
  const fullScreenTurn = useAppSelector(state =>
    overlay?.type === 'fullScreen'
      ? selectTurn(state, overlay.turnId)
      : undefined,
  );
  if (!overlay || !isScreenOverlay(side, overlay)) {
    return null;
  }
  if (overlay.type === 'editor') {
    return <EditSheet turnId={overlay.turnId} />;
  }
  if (overlay.type === 'consent') {
    return <ConsentSheet />;
  }
  return (
    fullScreenTurn?.status === 'done' && (
      <FullScreenTurn turn={fullScreenTurn} />
    )
  );
}

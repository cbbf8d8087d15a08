import type {Notice, Side} from '../../types/conversation';
import {selectOpenSession} from '../selectors/conversation';
import {noticeChanged} from '../slices/notices';
import type {AppThunk} from '../store';

const NOTICE_DURATION_MS = 3000;
const LOW_BALANCE_NOTICE_DURATION_MS = 6000;

export const showNotice =
  (side: Side, notice: Notice): AppThunk<Promise<void>> =>
  async (dispatch, getState, {timers}) => {
    if (!selectOpenSession(getState())) {
      return;
    }
    dispatch(noticeChanged({side, notice}));
    const durationMs =
      notice === 'lowBalance'
        ? LOW_BALANCE_NOTICE_DURATION_MS
        : NOTICE_DURATION_MS;
    if (await timers.wait(`notice/${side}`, durationMs)) {
      dispatch(noticeChanged({side, notice: null}));
    }
  };

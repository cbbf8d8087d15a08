import {ACCOUNT_SCENES} from './account';
import {CONVERSATION_SCENES} from './conversation';
import {HISTORY_SCENES} from './history';
import {SHEET_SCENES} from './sheets';
import {START_SCENES} from './start';

export const SCENES = [
  ...START_SCENES,
  ...CONVERSATION_SCENES,
  ...SHEET_SCENES,
  ...HISTORY_SCENES,
  ...ACCOUNT_SCENES,
];

import {createContext} from 'react';
import type {Side} from '../../types/conversation';

/** What a half has opened. `turnId` is null for an editor that types a new turn. */
export type Overlay =
  | {type: 'consent'}
  | {type: 'editor'; turnId: string | null}
  | {type: 'fullScreen'; turnId: string}
  | {type: 'menu'; turnId: string};

/** Each person has their own, so the owner can use a menu while the partner reads a sheet. */
export type Overlays = Record<Side, Overlay | null>;

export const NO_OVERLAYS: Overlays = {A: null, B: null};

export const SetOverlayContext = createContext<
  (side: Side, overlay: Overlay | null) => void
>(() => {
  throw new Error('SetOverlayContext has no provider.');
});

/** A menu and the partner's Consent sheet stay inside their half; the others cover the screen. */
export function isScreenOverlay(side: Side, overlay: Overlay | null): boolean {
  if (overlay?.type === 'consent') {
    return side === 'A';
  }
  return overlay?.type === 'editor' || overlay?.type === 'fullScreen';
}

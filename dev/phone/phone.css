@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Phones draw overlay scroll bars, which take no width. */
* {
  scrollbar-width: none;
}

textarea:focus,
input[type='text']:focus,
input:not([type]):focus {
  outline: none;
}

#announcement {
  position: fixed;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.web-page {
  flex: 1;
  width: 100%;
  border: 0;
}

/* System bars */

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 7%;
  pointer-events: none;
}

/* Dark over a light screen and light over a dark one. */
.system-glyph {
  width: 66px;
  height: 20px;
  backdrop-filter: grayscale(1) invert(1) contrast(100) contrast(0.8)
    brightness(1.2);
}

.status-time {
  mask: url('./statusTime.svg') no-repeat;
}

.status-icons {
  mask: url('./statusIcons.svg') no-repeat;
}

.home-indicator {
  position: fixed;
  bottom: 8px;
  left: calc(50% - 67px);
  z-index: 1;
  width: 134px;
  height: 5px;
  border-radius: 3px;
  pointer-events: none;
}

.sample-label {
  padding: 0 10px;
  border-radius: 10px;
  background: #ffe3a3;
  color: #4a3000;
  font:
    500 12px/20px Roboto,
    system-ui,
    sans-serif;
}

/* Slider */

.slider {
  --thumb-size: 16px;
  --track-direction: to right;
  --track-split: calc(
    var(--thumb-size) / 2 + var(--fraction) * (100% - var(--thumb-size))
  );
  flex: 1;
  width: 100%;
  min-width: 0;
  min-height: 40px;
  margin: 0;
  appearance: none;
  background: linear-gradient(
      var(--track-direction),
      var(--minimum-track-color) var(--track-split),
      var(--maximum-track-color) var(--track-split)
    )
    center / calc(100% - 4px) 4px no-repeat;
  cursor: pointer;
}

.slider[dir='rtl'] {
  --track-direction: to left;
}

.slider::-webkit-slider-thumb {
  width: var(--thumb-size);
  height: var(--thumb-size);
  border-radius: 50%;
  appearance: none;
  background: var(--thumb-color);
}

.slider::-moz-range-thumb {
  width: var(--thumb-size);
  height: var(--thumb-size);
  border: 0;
  border-radius: 50%;
  background: var(--thumb-color);
}

/*
 * Switch. react-native-web draws a track, a thumb and an input, with inline
 * styles. Its thumb has the "on" color, so the thumb is restyled as the track.
 */

div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  &:has(:focus-visible) {
    border-radius: 16px;
    outline: auto;
  }

  &:has(:disabled) {
    opacity: 0.5;
  }

  /* The hitSlop of SwitchRow, which react-native-web ignores. */
  > input {
    inset: -14px;
    width: calc(100% + 28px);
    height: calc(100% + 28px);
  }

  > :nth-child(1) {
    display: none;
  }

  > :nth-child(2) {
    inset: 0 !important;
    width: 100% !important;
    height: 100% !important;
    margin: 0 !important;
    border-radius: 16px;
    box-shadow: none !important;
  }

  > :nth-child(2)::after {
    position: absolute;
    inset-block: 3px;
    inset-inline-start: 23px;
    width: 25px;
    border-radius: 50%;
    background: white;
    content: '';
    transition: inset-inline-start 0.1s;
  }

  &:not(:has(:checked)) > :nth-child(2) {
    background: light-dark(#c9cad9, #4a4f6b) !important;
  }

  &:not(:has(:checked)) > :nth-child(2)::after {
    inset-inline-start: 3px;
  }
}

/**
 * A browser scrolls a view with `overflow: hidden` to reveal a focused element,
 * which displaces a sheet that is still opening. On a phone such a view only clips.
 */
document.addEventListener(
  'scroll',
  ({target}) => {
    if (!(target instanceof Element)) {
      return;
    }
    const {overflow, touchAction} = getComputedStyle(target);
    // A ScrollView with scrollEnabled={false} is hidden too, but code may scroll it.
    if (overflow === 'hidden' && touchAction !== 'none') {
      target.scrollTo(0, 0);
    }
  },
  {capture: true},
);

/**
 * In a browser, the stack navigator hides a covered screen with `display: none`. FlashList then
 * measures every row as 0 high and renders the whole list. On a phone the screen keeps its layout.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}

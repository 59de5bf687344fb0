// react-native-safe-area-context reads the insets from the padding of a hidden element.
const styleSheet = `
  [style*="safe-area-inset"] { padding: 20px 0 0 !important; }
  @media (min-height: 700px) {
    [style*="safe-area-inset"] { padding: 47px 0 34px !important; }
  }
  input { outline: none; }
  * { scrollbar-width: none; }
`;

/** Gives the page a phone's safe-area insets, and removes the browser's own decorations. */
export function simulatePhone(): void {
  const element = document.createElement("style");
  element.textContent = styleSheet;
  document.head.append(element);
}

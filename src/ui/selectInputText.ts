/**
 * Selects the text of a browser's input as it takes focus. react-native-web's `selectTextOnFocus`
 * does so in a timer, and thus selects a key typed meanwhile, which the next key then replaces.
 */
export function selectInputText(input: HTMLInputElement): void {
  const initialText = input.value;
  input.select();
  // A press can place the caret after the focus event.
  const timer = setTimeout(() => {
    if (document.activeElement === input && input.value === initialText) input.select();
  });
  input.addEventListener('input', () => clearTimeout(timer), { once: true });
}

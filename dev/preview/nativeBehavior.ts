import { TextInput } from "react-native";

/** Fills two gaps between the browser and the phone that the app's libraries depend on. */
export function emulateNativeBehavior(): void {
  // The bottom sheet's text field calls this function, which react-native-web has only under its former name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // A native stack keeps the layout of a covered screen. Under `display: none`, FlashList loses its scroll position.
  document.head.insertAdjacentHTML(
    "beforeend",
    `<style>[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }</style>`,
  );
}

import { useAdapters } from "../adapters/AdaptersContext";
import { showToast } from "./Toast";

/** Returns a function that copies `text` and reports the outcome, such as "Key copied" for the subject "Key". */
export function useCopyText(): (text: string, subject: string) => void {
  const { copyText } = useAdapters();
  return (text, subject) => {
    copyText(text).then(
      () => showToast({ icon: "checkmark-circle-outline", message: `${subject} copied` }),
      () => showToast({ icon: "alert-circle-outline", message: `${subject} could not be copied.` }),
    );
  };
}

const { format } = require("node:util");
const { configure } = require("@testing-library/react-native");

// The first render of a file loads most of React Native, which exceeds the default of 1 s on a small machine.
configure({ asyncUtilTimeout: 15_000 });

// Libraries log these because Jest has no native views. Every other message still appears.
const IGNORED_MESSAGES = [
  /InteractionManager has been deprecated/,
  /Couldn't find the scrollable node handle id/,
  /An update to (ForwardRef\(FlashList\)|ViewHolderCollection|VirtualizedList|KeyboardAvoidingView) inside a test/,
];

for (const level of ["warn", "error"]) {
  const logMessage = console[level];
  console[level] = (...args) => {
    if (!IGNORED_MESSAGES.some((pattern) => pattern.test(format(...args)))) logMessage(...args);
  };
}

const { configure } = require("@testing-library/react-native");

// The first render of a file loads most of React Native, which exceeds the default of 1 s on a small machine.
configure({ asyncUtilTimeout: 15_000 });

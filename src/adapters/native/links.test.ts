import { subscribeToLinks } from "./links";

let mockLaunchUrl;

jest.mock("expo-linking", () => ({
  addEventListener: () => ({ remove() {} }),
  getLinkingURL: () => mockLaunchUrl,
  clearInitialURL: () => (mockLaunchUrl = null),
}));

function collectDeliveredUrls() {
  const urls: string[] = [];
  const unsubscribe = subscribeToLinks((url) => urls.push(url));
  jest.runAllTimers();
  unsubscribe();
  return urls;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockLaunchUrl = "eurogauge://series";
});

it("delivers a launch link that arrived after the bundle was loaded", () => {
  expect(collectDeliveredUrls()).toEqual(["eurogauge://series"]);
});

it("does not deliver the launch link to a second subscription", () => {
  collectDeliveredUrls();

  expect(collectDeliveredUrls()).toEqual([]);
});

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createFakeAdapters, type FakeAdapters } from "../../dev/adapters/fakeAdapters";
import { startStubApi, type StubApi } from "../../dev/stub-api/server";
import { App } from "../../src/App";

const START_TIME = new Date(2027, 0, 8, 9, 41).getTime();
export const USD_KEY = "EXR.D.USD.EUR.SP00.A";

/** Gives each test of the file fresh fake adapters and a reset stub API. */
export function setUpApp() {
  const app = {
    api: undefined as unknown as StubApi,
    adapters: undefined as unknown as FakeAdapters,
    currentTime: START_TIME,

    async start() {
      render(<App adapters={app.adapters} apiUrl={app.api.url} />);
      await screen.findByRole("button", { name: "Open menu" });
    },

    /** Starts the app again with the same stored state and cache files. */
    async restart() {
      screen.unmount();
      await app.start();
    },

    setOnline: (isOnline: boolean) => act(async () => app.adapters.network.setOnline(isOnline)),
    openLink: (url: string) => act(async () => app.adapters.openLink(url)),
  };

  beforeAll(async () => {
    app.api = await startStubApi({ now: START_TIME });
  });
  beforeEach(() => {
    app.api.reset();
    app.currentTime = START_TIME;
    app.adapters = createFakeAdapters({ getCurrentTime: () => app.currentTime });
  });
  afterAll(() => app.api.close());

  return app;
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function openMenuItem(name: string) {
  await pressControl("button", "Open menu");
  await pressControl("menuitem", name);
}

export async function openBasketSeries(basketTitle: string, seriesTitle: string) {
  await pressControl("button", basketTitle);
  await pressControl("button", seriesTitle);
}

export async function enterText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

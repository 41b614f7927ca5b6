import { startTestEnvironment, type Teardown } from "./testEnvironment";

export default function setUpScreenshots(): Promise<Teardown> {
  return startTestEnvironment(process.env.ECB_API_URL ? "live" : "sample");
}

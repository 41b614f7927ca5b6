import { startTestEnvironment, type Teardown } from "./testEnvironment";

export default function setUpJourneys(): Promise<Teardown> {
  return startTestEnvironment("sample");
}

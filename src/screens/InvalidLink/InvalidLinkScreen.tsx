import type { ReactElement } from "react";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import type { StackScreenProps } from "../../routes/types";

export function InvalidLinkScreen({ navigation, route }: StackScreenProps<"InvalidLink">): ReactElement {
  return (
    <Screen title="Link" navigationButton="back">
      <ScreenScrollView>
        <EmptyState
          icon="unlink-outline"
          title="This link cannot be opened"
          message={route.params.message}
          action={{ label: "Go to Home", onPress: () => navigation.popTo("Main", { screen: "Home" }) }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

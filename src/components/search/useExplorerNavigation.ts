import { StackActions, useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { Keyboard } from "react-native";
import type { DatasetParams } from "../../routes/explorerParams";
import type { StackParamList } from "../../routes/types";

interface ExplorerNavigation {
  openSeries: (seriesKeys: string[]) => void;
  openDataset: (params: DatasetParams) => void;
}

export function useExplorerNavigation(): ExplorerNavigation {
  const navigation = useNavigation();

  return useMemo(() => {
    // Unlike `navigate`, `push` keeps the current screen and its filters when one dataset opens another.
    function pushScreen<Name extends keyof StackParamList>(name: Name, params: StackParamList[Name]): void {
      // The second press of a double tap arrives after the focus has moved on.
      if (!navigation.isFocused()) return;
      Keyboard.dismiss();
      navigation.dispatch(StackActions.push(name, params));
    }

    return {
      openSeries: (seriesKeys) => pushScreen("Series", { seriesKeys }),
      openDataset: (params) => pushScreen("Dataset", params),
    };
  }, [navigation]);
}

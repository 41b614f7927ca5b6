import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { BasketId } from "../modules/baskets/baskets";
import type { Selection } from "../modules/selection/selection";
import type { DatasetParams, ExplorerParams } from "./explorerParams";

export type DrawerParamList = {
  Home: undefined;
  Explorer: ExplorerParams | undefined;
  SavedSelections: undefined;
  Settings: undefined;
};

/** What is omitted starts at its default: the range from Settings, the chart, and no transformation. */
export type SeriesParams = Pick<Selection, "seriesKeys"> & Partial<Selection> & { savedSelectionId?: string };

export type StackParamList = {
  Main: NavigatorScreenParams<DrawerParamList> | undefined;
  Basket: { basketId: BasketId };
  Dataset: DatasetParams;
  Series: SeriesParams;
  About: undefined;
  InvalidLink: { message: string };
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

/* eslint-disable @typescript-eslint/no-empty-object-type -- Declaration merging gives `useNavigation` its types. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Card, RowGroup } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { NavigationRow } from "../../components/NavigationRow";
import { Notice } from "../../components/Notice";
import { useStorageNotice } from "../../components/saved/useStorageNotice";
import { Screen } from "../../components/Screen";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { SectionTitle } from "../../components/SectionTitle";
import { CacheRow } from "./components/CacheRow";
import { ChoiceRow } from "./components/ChoiceRow";

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const storageNotice = useStorageNotice();
  return (
    <Screen title="Settings" navigationButton="menu">
      <ScreenScrollView>
        {storageNotice && <Notice {...storageNotice} />}
        <SectionTitle title="Data" />
        <RowGroup>
          <ChoiceRow settingName="scheme" />
          <CacheRow />
        </RowGroup>
        <SectionTitle title="Display" />
        <RowGroup>
          <ChoiceRow settingName="defaultRange" />
          <ChoiceRow settingName="decimalSeparator" />
          <ChoiceRow settingName="appearance" />
        </RowGroup>
        <Card>
          <NavigationRow
            title="About and data source"
            leading={<IconTile icon="information-circle-outline" />}
            onPress={() => navigation.navigate("About")}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

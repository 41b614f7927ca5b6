import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Card, RowGroup } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Notice } from "../../components/Notice";
import { useStorageNotice } from "../../components/saved/useStorageNotice";
import { Screen } from "../../components/Screen";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { SectionTitle } from "../../components/SectionTitle";
import { Touchable } from "../../components/Touchable";
import { CacheRow } from "./components/CacheRow";
import { ChoiceRow } from "./components/ChoiceRow";
import { SettingRow } from "./components/SettingRow";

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
          <Touchable onPress={() => navigation.navigate("About")}>
            <SettingRow
              icon="information-circle-outline"
              title="About and data source"
              trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
            />
          </Touchable>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

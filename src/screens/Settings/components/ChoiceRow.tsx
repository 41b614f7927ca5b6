import type { ReactElement } from "react";
import type { IconName } from "../../../components/Icon";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { RANGE_PRESETS } from "../../../modules/selection/selection";
import { useAppDispatch, useSettings } from "../../../store/hooks";
import { settingsChanged, type Settings } from "../../../store/user/settingsSlice";
import { SettingRow } from "./SettingRow";

interface Choice<Value> {
  icon: IconName;
  title: string;
  description?: string;
  options: { value: Value; label: string }[];
}

const CHOICES: { [Name in keyof Settings]: Choice<Settings[Name]> } = {
  scheme: {
    icon: "layers-outline",
    title: "Data scheme",
    description: "Published shows the ECB’s main indicators only.",
    options: [
      { value: "published", label: "Published" },
      { value: "all", label: "All" },
    ],
  },
  defaultRange: {
    icon: "calendar-outline",
    title: "Default chart range",
    options: RANGE_PRESETS.map((preset) => ({ value: preset, label: preset })),
  },
  decimalSeparator: {
    icon: "calculator-outline",
    title: "Decimal separator",
    description: "CSV files always use a dot.",
    options: [
      { value: "dot", label: "Dot 1,234.5" },
      { value: "comma", label: "Comma 1.234,5" },
    ],
  },
  appearance: {
    icon: "contrast-outline",
    title: "Appearance",
    options: [
      { value: "system", label: "System" },
      { value: "light", label: "Light" },
      { value: "dark", label: "Dark" },
    ],
  },
};

export function ChoiceRow({ settingName }: { settingName: keyof Settings }): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useSettings();
  const { options, ...rowProps } = CHOICES[settingName];
  return (
    <SettingRow {...rowProps}>
      <SegmentedControl
        label={rowProps.title}
        options={options}
        value={settings[settingName]}
        onChange={(value) => dispatch(settingsChanged({ [settingName]: value }))}
      />
    </SettingRow>
  );
}

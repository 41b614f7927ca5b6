import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../../../components/Icon";
import { OptionRow } from "../../../components/OptionRow";
import { Sheet } from "../../../components/Sheet";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import type { Series } from "../../../modules/api/types";
import { selectionSchema, type Selection, type Transformation } from "../../../modules/selection/selection";
import { getDistinguishingLabels } from "../../../modules/series/titles";
import { isApplicable } from "../../../modules/transformation/transformation";
import { MIN_TOUCH_SIZE } from "../../../theme/metrics";

const TRANSFORMATION_TEXTS: Record<Transformation, { label: string; description: string }> = {
  level: { label: "Level", description: "The figures as published" },
  change: { label: "Change", description: "Change on the previous period" },
  yearOnYear: { label: "Year on year", description: "Percent change on a year earlier" },
  index: { label: "Index", description: "Start of the range = 100" },
  difference: { label: "Difference", description: "Difference between the two series" },
};

interface TransformationMenuProps {
  transformation: Transformation;
  sourceSeries: Series[];
  onChange: (changes: Partial<Selection>) => void;
}

function TransformationOptions({ transformation, sourceSeries, onChange }: TransformationMenuProps): ReactElement[] {
  const options = selectionSchema.entries.transformation.options.filter((option) => isApplicable(option, sourceSeries));
  return options.flatMap((option) => {
    const rowProps = { role: "radio", ...TRANSFORMATION_TEXTS[option] } as const;
    const isChecked = option === transformation;
    if (option !== "difference") {
      return (
        <OptionRow
          key={option}
          {...rowProps}
          isChecked={isChecked}
          onPress={() => onChange({ transformation: option })}
        />
      );
    }
    // The order of the keys decides which series is subtracted.
    return [sourceSeries, sourceSeries.toReversed()].map((operands, index) => (
      <OptionRow
        key={index}
        {...rowProps}
        label={getDistinguishingLabels(operands).join(" minus ")}
        isChecked={isChecked && operands === sourceSeries}
        onPress={() => onChange({ transformation: option, seriesKeys: operands.map(({ key }) => key) })}
      />
    ));
  });
}

export function TransformationMenu(props: TransformationMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = TRANSFORMATION_TEXTS[props.transformation];

  function handleChange(changes: Partial<Selection>): void {
    setIsOpen(false);
    props.onChange(changes);
  }

  return (
    <>
      <Touchable
        aria-label={`Show as: ${label}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="captionStrong">{label}</Text>
        <Icon name="chevron-down" size={15} />
      </Touchable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Show as"
        subtitle="Applies to the chart, table, map and exports."
      >
        <TransformationOptions {...props} onChange={handleChange} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: 4, minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
});

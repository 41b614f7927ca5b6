import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { createStylesHook } from "../theme/createStylesHook";
import { RADII } from "../theme/metrics";

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...props} />;
}

function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card whose children are rows, with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list that looks like a `RowGroup`. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps): ReactElement {
  const styles = useStyles();
  return <Card style={[!isFirst && styles.openTop, !isLast && styles.openBottom]}>{children}</Card>;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  divider: { height: 1, backgroundColor: colors.border },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));

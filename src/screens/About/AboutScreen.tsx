import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAdapters } from "../../adapters/AdaptersContext";
import { Badge } from "../../components/Badge";
import { BrandTile } from "../../components/BrandTile";
import { RowGroup } from "../../components/Card";
import type { IconName } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { Screen } from "../../components/Screen";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { SectionTitle } from "../../components/SectionTitle";
import { Text } from "../../components/Text";
import { useDatasetList, useSourceName } from "../../store/resources/useResources";
import { SPACING } from "../../theme/metrics";
import { useLayoutClass } from "../../theme/useLayoutClass";
import { CREDITS } from "./credits";

interface StatementProps {
  icon: IconName;
  title: string;
  children: string;
}

function Statement({ icon, title, children }: StatementProps): ReactElement {
  const isStacked = useLayoutClass() === "stacked";
  return (
    <View style={styles.row}>
      {!isStacked && <IconTile icon={icon} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {children}
        </Text>
      </View>
    </View>
  );
}

export function AboutScreen(): ReactElement {
  const { appVersion } = useAdapters();
  // After Clear cache no response is left to name the source, so this screen requests one.
  useDatasetList();
  const sourceName = useSourceName();
  return (
    <Screen title="About" navigationButton="back">
      <ScreenScrollView>
        <View style={styles.brand}>
          <BrandTile size={64} />
          <Text variant="figure" style={styles.appName}>
            Eurogauge
          </Text>
          <Text variant="caption" color="textMuted">
            Version {appVersion}
          </Text>
        </View>

        <SectionTitle title="Data source" />
        <RowGroup>
          <Statement icon="library-outline" title={sourceName ? `Source: ${sourceName}` : "Source"}>
            Eurogauge is made for the statistics that the European Central Bank compiles with the national central banks
            of the EU. They are available free of charge at data.ecb.europa.eu. Please name the source when you quote
            them.
          </Statement>
          <Statement icon="compass-outline" title="An independent app">
            Eurogauge is independent of the ECB, which neither made nor endorses it.
          </Statement>
          <Statement icon="calculator-outline" title="Our own calculations">
            Changes and transformations, such as a rebased index or the difference of two series, are the app’s own
            calculations, not official figures.
          </Statement>
        </RowGroup>

        <SectionTitle title="Privacy" />
        <RowGroup>
          <Statement icon="lock-closed-outline" title="No account, no ads, no tracking">
            Your selections, settings and recently viewed series are stored only on this device and in its backups. Our
            server receives the series and searches that you ask for, with your IP address, in order to answer them.
          </Statement>
        </RowGroup>

        <SectionTitle title="Licences and credits" />
        <RowGroup>
          {CREDITS.map(({ name, attribution, licence }) => (
            <View key={name} accessible style={styles.credit}>
              <View style={styles.creditHeader}>
                <Text variant="bodyStrong">{name}</Text>
                <Badge label={licence} />
              </View>
              <Text variant="caption" color="textMuted">
                {attribution}
              </Text>
            </View>
          ))}
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", paddingVertical: SPACING.gap },
  appName: { marginTop: SPACING.gap },
  row: { flexDirection: "row", gap: 12, padding: SPACING.card },
  texts: { flex: 1, gap: 2 },
  credit: { gap: 2, paddingHorizontal: SPACING.card, paddingVertical: 12 },
  creditHeader: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
});

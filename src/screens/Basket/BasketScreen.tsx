import type { ReactElement } from "react";
import { RowGroup } from "../../components/Card";
import { SourceNote, UpdatedTime } from "../../components/DataOriginText";
import { LoadStateView } from "../../components/LoadStateView";
import { Screen } from "../../components/Screen";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { SectionTitle } from "../../components/SectionTitle";
import { getBasket } from "../../modules/baskets/baskets";
import { joinParts } from "../../modules/format/text";
import type { StackScreenProps } from "../../routes/types";
import { useBasketFigures } from "../../store/resources/useBasketFigures";
import { BasketRow } from "./components/BasketRow";

export function BasketScreen({ navigation, route }: StackScreenProps<"Basket">): ReactElement {
  const basket = getBasket(route.params.basketId);
  const figures = useBasketFigures(basket.series);
  const listsCurrencies = basket.id === "exchange_rates";
  return (
    <Screen title={basket.title} navigationButton="back">
      <LoadStateView state={figures}>
        <ScreenScrollView onRefresh={figures.refresh}>
          <SectionTitle
            title={joinParts(!listsCurrencies && "Euro area", `${basket.series.length} series`)}
            trailing={<UpdatedTime origin={figures.origin} />}
          />
          <RowGroup>
            {basket.series.map((item) => (
              <BasketRow
                key={item.key}
                item={item}
                figure={figures.getFigure(item)}
                showsFlag={listsCurrencies}
                onOpen={(seriesKey) => navigation.navigate("Series", { seriesKeys: [seriesKey] })}
              />
            ))}
          </RowGroup>
          <SourceNote origin={figures.origin} />
        </ScreenScrollView>
      </LoadStateView>
    </Screen>
  );
}

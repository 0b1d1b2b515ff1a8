import { memo } from "react";
import Row from "../../../components/layout/Row.js";
import Stack from "../../../components/layout/Stack.js";
import AllergenBadges from "../../../components/recipes/AllergenBadges.js";
import Tag from "../../../components/Tag.js";
import Text from "../../../components/Text.js";
import { dateAndTime, shortDate } from "../../../domain/dates.js";
import { useWords } from "../../../hooks/useWords.js";
import { dotted } from "../../../utils/text.js";

function PrintRow({ print }) {
  const { t } = useWords();
  const { allergens, allergensChecked: checked, recipeVersion: version } = print;
  return (
    <Row
      testID="print-row"
      title={print.itemText}
      detail={dotted(
        dateAndTime(print.printedAt),
        t("printLog.chef", { name: print.chefName }),
        t("printLog.printedBy", { name: print.printedByName }),
      )}
      end={<Text size="heading">{`×${print.qty}`}</Text>}
    >
      <Stack wrap gap="tight">
        <Tag>{`${t("labels.expiration")} ${shortDate(print.expiresOn)}`}</Tag>
        {version && <Tag>{t("history.version", { version })}</Tag>}
        {print.reprintOf && <Tag kind="accent">{t("printLog.reprint")}</Tag>}
        {print.confirmedBy === "person" && <Tag kind="accent">{t("printLog.byPerson")}</Tag>}
        {allergens && <AllergenBadges rollUp={{ allergens, checked }} />}
      </Stack>
    </Row>
  );
}

export default memo(PrintRow);

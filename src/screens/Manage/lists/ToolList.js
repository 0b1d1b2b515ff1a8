import { useNavigation } from "@react-navigation/native";
import { ScrollView } from "react-native";
import Row from "../../../components/layout/Row.js";
import { useHasRole } from "../../../hooks/useCrew.js";
import { useWords } from "../../../hooks/useWords.js";

const MANAGER_TOOLS = [
  ["PrintLog", "receipt-long", "printLog.title", "printLog.purpose"],
  ["Notices", "campaign", "notices.title", "notices.purpose"],
  ["Acknowledgements", "fact-check", "acknowledgements.title", "acknowledgements.purpose"],
  ["Templates", "playlist-add-check", "templates.title", "templates.purpose"],
  ["Discards", "bar-chart", "discards.title", "discards.purpose"],
  ["Export", "ios-share", "export.title", "export.purpose"],
];

const ADMIN_TOOLS = [
  ["Import", "upload-file", "import.title", "import.purpose"],
  ["Devices", "tablet-mac", "devices.title", "devices.purpose"],
];

export default function ToolList() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const tools = useHasRole("admin") ? [...MANAGER_TOOLS, ...ADMIN_TOOLS] : MANAGER_TOOLS;
  return (
    <ScrollView>
      {tools.map(([route, icon, title, detail]) => (
        <Row
          key={route}
          icon={icon}
          title={t(title)}
          detail={t(detail)}
          onPress={() => navigate(route)}
        />
      ))}
    </ScrollView>
  );
}

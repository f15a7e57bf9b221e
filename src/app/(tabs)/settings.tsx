import { SettingsScreen } from "../../screens/settings/SettingsScreen";
import { deferUntilFocused } from "../../screens/root/deferUntilFocused";

export default deferUntilFocused(SettingsScreen);

import { AssistantScreen } from "../../screens/assistant/AssistantScreen";
import { deferUntilFocused } from "../../screens/root/deferUntilFocused";

export default deferUntilFocused(AssistantScreen);

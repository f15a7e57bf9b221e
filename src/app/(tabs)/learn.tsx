import { LearnScreen } from "../../screens/learn/LearnScreen";
import { deferUntilFocused } from "../../screens/root/deferUntilFocused";

export default deferUntilFocused(LearnScreen);

import { LibraryScreen } from "../../screens/library/LibraryScreen";
import { deferUntilFocused } from "../../screens/root/deferUntilFocused";

export default deferUntilFocused(LibraryScreen);

export { ThreadScreen as default } from "../../screens/assistant/ThreadScreen";

export { JoinScreen as default } from "../../screens/sync/JoinScreen";

export { ConflictScreen as default } from "../../../screens/sync/ConflictScreen";

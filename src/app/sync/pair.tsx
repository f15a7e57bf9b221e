export { PairScreen as default } from "../../screens/sync/PairScreen";

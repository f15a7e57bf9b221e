export { redirectSystemPath } from "../screens/import/redirectSystemPath";

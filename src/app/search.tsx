export { SearchScreen as default } from "../screens/learn/SearchScreen";

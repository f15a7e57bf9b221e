export { CategoryScreen as default } from "../../screens/learn/CategoryScreen";

export { PracticeScreen as default } from "../screens/questions/PracticeScreen";

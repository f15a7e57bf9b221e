export { QuestionScreen as default } from "../../screens/questions/QuestionScreen";
